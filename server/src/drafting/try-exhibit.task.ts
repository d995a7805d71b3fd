import { PDFDocument } from '@cantoo/pdf-lib';
import { addFile, type ExhibitFile } from './bind-exhibits.task';

/** Refuses a file that cannot be bound. */
export default async function tryExhibit(file: ExhibitFile): Promise<void> {
  await addFile(await PDFDocument.create(), file);
}
