import { classExamples, classLabel, classSummary, isServiceClass } from '@mohar/domain/classes/nice-classes';
import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Grid, Icon, Row, Screen, SearchBar, SideIcon, Stack } from '@/components/common';
import { NoClassFound } from '@/components/nameCheck/NoClassFound';
import { useClassSearch } from '@/hooks/useClasses';
import { looksOfClass } from '@/lib/nameCheck/looks';
import { navigate } from '@/lib/navigation/navigate';
import { say, word } from '@mohar/domain/wording/phrase';

function ClassCard({ number }: { number: number }): ReactNode {
  return (
    <Card onPress={() => navigate('NameCheck', { niceClass: String(number) })} style={styles.card}>
      <Row align="flex-start">
        <SideIcon {...looksOfClass(number)} size={44} />
        <Stack gap="xxs" grow>
          <AppText variant="strong">{classLabel(number)}</AppText>
          <AppText variant="small" color="body">
            {word(classSummary(number))}
          </AppText>
          <AppText variant="caption">{say('classes.suchAs', { examples: classExamples(number) })}</AppText>
        </Stack>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}

export default function ClassesScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const { classes, isLooking } = useClassSearch(search);
  const groups = [
    { title: say('classes.goods'), members: classes.filter((number) => !isServiceClass(number)) },
    { title: say('classes.services'), members: classes.filter(isServiceClass) },
  ].filter(({ members }) => members.length > 0);

  return (
    <Screen
      title={say('screens.Classes')}
      subtitle={say('classes.subtitle')}
      overlap={
        <Stack gap="sm">
          <SearchBar label={say('classes.search')} value={search} onSearch={setSearch} />
          <AppText variant="caption">{say('classes.explained')}</AppText>
        </Stack>
      }
    >
      {groups.map(({ title, members }) => (
        <Fragment key={title}>
          <AppText variant="overline" heading>
            {title}
          </AppText>
          <Grid minWidth={340} maxColumns={2}>
            {members.map((each) => (
              <ClassCard key={each} number={each} />
            ))}
          </Grid>
        </Fragment>
      ))}
      {groups.length === 0 && <NoClassFound isLooking={isLooking} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
