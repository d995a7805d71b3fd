import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/constants/colors';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { AppText } from './AppText';
import type { Action } from '@/lib/controls';
import { Button } from './Button';
import { Card } from './Card';
import type { IconName } from '@/constants/icons';
import { SideIcon } from './IconSquare';
import { SplitRow } from './SplitRow';

interface HeadingProps {
  title: string;
  action?: Action;
}

interface CardProps extends HeadingProps {
  icon?: IconName;
  tone?: Tone;
  hint?: string;
  stripe?: boolean;
  children?: ReactNode;
}

function HeadingAction(action: Action): ReactNode {
  return (
    <View style={styles.action}>
      <Button {...action} variant="text" />
    </View>
  );
}

export function SectionHeading({ title, action }: HeadingProps): ReactNode {
  return (
    <SplitRow style={styles.heading} end={action && <HeadingAction {...action} />}>
      <AppText variant="heading" heading grow>
        {title}
      </AppText>
    </SplitRow>
  );
}

export function SectionCard({
  title,
  icon,
  tone = 'navy',
  hint,
  action,
  stripe,
  children,
}: CardProps): ReactNode {
  return (
    <Card stripe={stripe ? tone : undefined} style={stripe && styles.striped}>
      <SplitRow end={action && <HeadingAction {...action} />}>
        {icon && <SideIcon icon={icon} tone={tone} size={hint ? 40 : 32} />}
        <View style={styles.titles}>
          <AppText variant="subheading" heading>
            {title}
          </AppText>
          {hint ? <AppText variant="caption">{hint}</AppText> : null}
        </View>
      </SplitRow>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // As tall with no action as with one, so that headings side by side line up.
  heading: { minHeight: TOUCH_TARGET - 2 * space.sm },
  titles: { flex: 1 },
  striped: { paddingTop: space.lg + space.xs, gap: space.lg },
  action: { margin: -space.sm },
});
