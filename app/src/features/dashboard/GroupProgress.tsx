import { getCompletionPct, getCounts, getWorkerCount, type Figures } from '@lanyard/domain/dashboard/figures';
import { targetTypeSchema, type TargetType } from '@lanyard/domain/entities/assignment';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ExpandableList } from '../../components/ExpandableList';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/spacing';
import { getCompletionTone } from './getCompletionTone';
import { getGroupLabel, type Groups } from './useGroups';

/** Above this font scale, the overdue link leaves too little width for the name and moves below the bar. */
const MAX_INLINE_FONT_SCALE = 1.3;

interface GroupRowProps {
  name: string;
  type: TargetType;
  /** Null for the workers who have no group of this type. */
  id: string | null;
  percent: number;
  overdueCount: number;
}

const GroupRow = memo(function GroupRow({ name, type, id, percent, overdueCount }: GroupRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scope = { type, id };
  const label = t('dashboard.groupLabel', { name, percent });
  const openAll = () => navigation.navigate('WorkerList', { scope, filter: 'all' });
  const hasLargeText = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;

  const overdueLink = overdueCount > 0 && (
    <Touchable
      aria-label={t('dashboard.overdueLabel', { name, value: overdueCount })}
      onPress={() => navigation.navigate('WorkerList', { scope, filter: 'overdue' })}
      style={hasLargeText ? styles.linkBelowBar : styles.target}
    >
      <AppText variant="caption" color="dangerText">
        {t('dashboard.overdueCount', { value: overdueCount })}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.row}>
      <Row gap="sm" align="flex-end">
        <Touchable aria-label={label} onPress={openAll} style={[styles.target, styles.name]}>
          <AppText variant="bodyStrong">{name}</AppText>
        </Touchable>
        {!hasLargeText && overdueLink}
        <Touchable aria-hidden tabIndex={-1} onPress={openAll} style={styles.target}>
          <AppText variant="bodyStrong">{percent}%</AppText>
        </Touchable>
      </Row>
      <View style={styles.bar}>
        <ProgressBar progress={percent / 100} tone={getCompletionTone(percent)} accessibilityLabel={label} />
      </View>
      {hasLargeText && overdueLink}
    </View>
  );
});

/** Completion by site, crew or role. A group with no workers has no percentage, so it is left out. */
export function GroupProgress({ groups, figures }: { groups: Groups; figures: Figures }) {
  const { t } = useTranslation();
  const [type, setType] = useState<TargetType>('site');

  const namedGroups = groups[type].map((group) => ({ name: getGroupLabel(group), id: group.id }));
  const ungrouped = type === 'site' ? [] : [{ name: t(`dashboard.noGroup.${type}`), id: null }];
  const rows = [...namedGroups, ...ungrouped].flatMap(({ name, id }) => {
    const counts = getCounts(figures, { type, id });
    if (getWorkerCount(counts) === 0) return [];
    return { name, type, id, percent: getCompletionPct(counts), overdueCount: counts.overdue };
  });

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('dashboard.groupBy')}
        options={targetTypeSchema.options.map((value) => ({ value, label: t(`dashboard.groups.${value}`) }))}
        value={type}
        onChange={setType}
      />
      <Card padding="list" style={styles.card}>
        <ExpandableList
          key={type}
          items={rows}
          pageSize={6}
          renderItem={(row) => <GroupRow key={row.id} {...row} />}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.lg },
  row: { paddingBottom: spacing.xs },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.sm },
  linkBelowBar: { alignSelf: 'flex-start', paddingTop: spacing.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  // The bar lies inside the 48 pt touch targets above it.
  bar: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
