import type { AxiosRequestConfig } from 'axios';
import type { ReactNode } from 'react';
import { radius, space } from '@/constants/layout';
import { messageOf } from '@/lib/api/errors';
import type { PickedFile } from '@/lib/files/pickedFile';
import { createStore, useStore } from '@/lib/store';
import {
  type Action,
  AppText,
  DropZone,
  formatSize,
  formPartOf,
  IconSquare,
  makeStyles,
  Notice,
  pickOfTypes,
  ProgressBar,
  SectionCard,
  Stack,
  toast,
  Touchable,
} from './kit';
import { change } from './requests';

interface Props {
  title: string;
  /** What is loaded now. */
  status: string;
  /** What the file must hold. */
  needs: string;
  endings: string[];
  maxBytes: number;
  multiple?: boolean;
  send: (upload: AxiosRequestConfig) => Promise<unknown>;
  action?: Action;
}

type Upload = { share?: number; failure?: string };

/** By panel and file name. An upload outlasts its screen, so its progress and refusal must too. */
const allUploads = createStore<Record<string, Record<string, Upload>>>({});
let queue = Promise.resolve();

function add(file: PickedFile, { title, maxBytes, send }: Props): void {
  function show(upload: Upload): void {
    const all = allUploads.get();
    allUploads.set({ ...all, [title]: { ...all[title], [file.name]: upload } });
  }
  if (file.sizeBytes > maxBytes) return show({ failure: `The limit is ${formatSize(maxBytes)}.` });
  show({ share: 0 });
  const askBeforeClosing = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', askBeforeClosing);
  queue = queue
    .then(async () => {
      const data = new FormData();
      data.append('file', await formPartOf(file), file.name);
      await change(
        send({ data, onUploadProgress: ({ progress }) => show({ share: progress ?? 0 }) }),
        `${file.name} is uploaded`,
      );
      show({});
    })
    .catch((error: unknown) => {
      show({ failure: messageOf(error) });
      toast.error(`${file.name} was not imported`);
    })
    .finally(() => window.removeEventListener('beforeunload', askBeforeClosing));
}

/** Uploads files one after another, and keeps each refusal on screen. */
export function ImportPanel(panel: Props): ReactNode {
  const { title, status, needs, endings, multiple = false, action } = panel;
  const styles = useStyles();
  const uploads = useStore(allUploads)[title] ?? {};
  const upload = (file: PickedFile): void => add(file, panel);
  return (
    <SectionCard title={title} hint={status} action={action}>
      <DropZone prompt="Drop it here" multiple={multiple} onDrop={upload}>
        <Touchable
          aria-label={`${multiple ? 'Choose files' : 'Choose a file'}: ${title}`}
          onPress={async () => (await pickOfTypes(multiple, endings)).forEach(upload)}
          style={styles.target}
        >
          <IconSquare icon="cloud-upload-outline" tone="orange" size={48} />
          <Stack gap="xxs" grow>
            <AppText variant="strong">
              {multiple ? 'Choose files, or drop them here' : 'Choose a file, or drop it here'}
            </AppText>
            <AppText variant="caption">{needs}</AppText>
          </Stack>
        </Touchable>
      </DropZone>
      {Object.entries(uploads).map(([name, { share, failure }]) =>
        failure ? (
          <Notice key={name} tone="red" title={name} message={failure} />
        ) : (
          share !== undefined && (
            <Stack key={name} gap="xs">
              <AppText variant="small">{name}</AppText>
              <ProgressBar label={`Uploading ${name}`} value={share} />
            </Stack>
          )
        ),
      )}
    </SectionCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.fieldOutline,
    borderRadius: radius.tile,
  },
}));
