import { useCallback, useMemo } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import SectionTitle from '../../components/SectionTitle';
import { disturbanceValues, failureValues, usableTimelines } from '../../domain/forms/planForm';
import { LIMITS } from '../../domain/limits';
import { newDisturbance, newFailure } from '../../domain/newRows';
import { CARD_GAP } from '../../theme/metrics';
import DisturbanceRow from './DisturbanceRow';
import FailureRow from './FailureRow';
import { usePlanForm, type Timeline } from './planFormContext';
import { useGradualCount } from './useGradualCount';
import type { OpenRow } from './useOpenRow';

interface Props {
  timeline: Timeline;
  openRow?: OpenRow;
  onOpenRow: (row?: OpenRow) => void;
  scrollRef: SortableGridProps<unknown>['scrollableRef'];
}

export default function TimelinePart({ timeline, openRow, onOpenRow, scrollRef }: Props) {
  const { t } = useTranslation();
  const { control, getValues, trigger } = usePlanForm();
  // The rows have ids of their own, which the form's keys must not replace.
  const { fields, append, remove, move } = useFieldArray({ control, name: timeline, keyName: 'formKey' });
  const total = fields.length;
  const shownCount = Math.max(useGradualCount(total), fields.findIndex(({ id }) => id === openRow?.id) + 1);
  const shownIds = useMemo(() => fields.slice(0, shownCount).map(({ id }) => id), [fields, shownCount]);
  const Row = timeline === 'failures' ? FailureRow : DisturbanceRow;
  const isFull = total >= LIMITS.rowsPerTimeline;

  function addRow() {
    const plan = usableTimelines(getValues());
    const row =
      timeline === 'failures' ? failureValues(newFailure(plan)) : disturbanceValues(newDisturbance(plan));
    append(row, { shouldFocus: false });
    onOpenRow({ id: row.id });
  }

  const removeRow = useCallback(
    (index: number) => {
      remove(index);
      // Another row may have overlapped this one.
      void trigger();
    },
    [remove, trigger],
  );

  const renderRow = useCallback(
    ({ item: id, index }: { item: string; index: number }) => (
      <Row
        id={id}
        index={index}
        isLast={index === total - 1}
        opened={id === openRow?.id ? openRow : undefined}
        onOpen={onOpenRow}
        onMove={move}
        onRemove={removeRow}
      />
    ),
    [Row, total, openRow, onOpenRow, move, removeRow],
  );

  return (
    <>
      <SectionTitle title={t(`timeline.${timeline}`)}>
        <AppText variant="detail" ink="muted">
          {t('common.partOf', { part: total, total: LIMITS.rowsPerTimeline })}
        </AppText>
      </SectionTitle>
      {total > 0 && (
        <Sortable.Grid
          data={shownIds}
          renderItem={renderRow}
          rowGap={CARD_GAP}
          customHandle
          overDrag="vertical"
          activeItemScale={1.02}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          itemsLayoutTransitionMode="reorder"
          scrollableRef={scrollRef}
          onDragEnd={({ fromIndex, toIndex }) => move(fromIndex, toIndex)}
        />
      )}
      <Button glyph="plus" label={t(`editor.add.${timeline}`)} disabled={isFull} onPress={addRow} />
      {isFull && (
        <AppText variant="detail" ink="muted" centered>
          {t('editor.full', { max: LIMITS.rowsPerTimeline })}
        </AppText>
      )}
    </>
  );
}
