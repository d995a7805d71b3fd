import type { Attention } from '@mohar/domain/operations/desk-contract';
import { useRoute } from '@react-navigation/native';
import { Children, Fragment, isValidElement, type ReactNode, useState } from 'react';
import { type Action, Button, CountedTabs, navigationRef, Screen, useResponsive } from './kit';
import { useAttention } from './requests';
import { type DeskParams, SECTIONS } from './sections';

interface TabProps {
  name: string;
  label: string;
  /** The kind of waiting work whose count follows the label. */
  counts?: keyof Attention;
  action?: Action;
  children: ReactNode;
}

export function Tab({ children }: TabProps): ReactNode {
  return children;
}

export function useDeskParams(): DeskParams {
  return useRoute().params ?? {};
}

interface Props {
  subtitle: string;
  action?: Action;
  /** The screen's content, or its `Tab`s. */
  children: ReactNode;
}

export function DeskPage({ subtitle, action, children }: Props): ReactNode {
  const { name: route } = useRoute();
  const { show } = useDeskParams();
  const { data: attention } = useAttention();
  const { isWide } = useResponsive();
  const section = SECTIONS.find(({ screen }) => screen === route);
  const tabs = Children.toArray(children).flatMap((child) =>
    isValidElement<TabProps>(child) && child.type === Tab ? child.props : [],
  );
  // Chosen once, so that settling a tab's last row does not lead away from it.
  const [firstWaiting] = useState(
    () => tabs.find(({ counts }) => counts && attention?.[counts]?.count)?.name,
  );
  const open = tabs.find(({ name }) => name === (show ?? firstWaiting)) ?? tabs[0];
  const mainAction = open?.action ?? action;
  const button = mainAction && <Button icon="add" {...mainAction} variant="accent" compact={isWide} />;
  return (
    <Screen
      title={section?.label ?? ''}
      icon={section?.icon}
      subtitle={subtitle}
      actions={isWide && button}
      tabs={
        open && (
          <CountedTabs
            label="Show"
            options={tabs.map(({ name, label, counts }) => ({
              value: name,
              label,
              count: (counts && attention?.[counts]?.count) || undefined,
            }))}
            value={open.name}
            onChange={(name) => navigationRef.setParams({ show: name })}
          />
        )
      }
    >
      {!isWide && button}
      {open ? <Fragment key={open.name}>{open.children}</Fragment> : children}
    </Screen>
  );
}
