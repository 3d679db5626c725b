import { useEffect, type ReactNode } from 'react';
import { useFormState, type FieldError as FormError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import Card from '../../components/Card';
import Disc from '../../components/Disc';
import FieldError from '../../components/FieldError';
import Glyph from '../../components/Glyph';
import GlyphButton from '../../components/GlyphButton';
import Headline from '../../components/Headline';
import Tappable from '../../components/Tappable';
import { facts, problemText } from '../../i18n/phrases';
import { layout, TOUCH_TARGET } from '../../theme/metrics';
import type { Emblem } from '../../theme/symbols';
import { themedStyles } from '../../theme/useTheme';
import { ROW_FIELDS, usePlanForm, type RowField, type Timeline } from './planFormContext';
import type { OpenRow } from './useOpenRow';

export interface RowProps {
  id: string;
  index: number;
  isLast: boolean;
  /** Given while this is the open row. */
  opened?: OpenRow;
  onOpen: (row?: OpenRow) => void;
  onMove: (from: number, to: number) => void;
  onRemove: (index: number) => void;
}

interface Props extends RowProps {
  timeline: Timeline;
  emblem: Emblem;
  title: string;
  /** When the row fires. */
  when: string;
  children: ReactNode;
}

/** A timeline row: its summary and errors always, and its fields while it is open. */
export default function RowCard(props: Props) {
  const { id, index, isLast, opened, onOpen, onMove, onRemove, timeline, emblem, title, when, children } =
    props;
  const { t } = useTranslation();
  const styles = useStyles();
  const name = `${timeline}.${index}` as const;
  const isOpen = opened !== undefined;
  const { control, setFocus } = usePlanForm();
  const { errors } = useFormState({ control, name });
  const rowErrors: Partial<Record<RowField, FormError>> | undefined = errors[timeline]?.[index];
  const messages = ROW_FIELDS.flatMap((field) => rowErrors?.[field]?.message ?? []);

  useEffect(() => {
    if (opened?.focus) setFocus(opened.focus);
  }, [opened, setFocus]);

  return (
    <Card role="group" aria-label={title} style={[styles.card, messages.length > 0 && styles.invalid]}>
      <View style={styles.top}>
        <Sortable.Handle style={[layout.center, styles.handle]}>
          <Glyph name="grip-vertical" size={14} ink="muted" />
        </Sortable.Handle>
        <Tappable
          label={facts(title, when)}
          aria-expanded={isOpen}
          onPress={() => onOpen(isOpen ? undefined : { id })}
          style={layout.fill}
        >
          <Headline leading={<Disc {...emblem} />} title={title} detail={when}>
            <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} size={13} ink="muted" />
          </Headline>
        </Tappable>
      </View>
      {isOpen && children}
      {[...new Set(messages)].map((message) => (
        <FieldError key={message} text={problemText(t, message)} />
      ))}
      {isOpen && (
        <View style={styles.tools}>
          <GlyphButton
            glyph="arrow-up"
            label={t('editor.moveUp')}
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <GlyphButton
            glyph="arrow-down"
            label={t('editor.moveDown')}
            disabled={isLast}
            onPress={() => onMove(index, index + 1)}
          />
          <View style={layout.fill} />
          <GlyphButton glyph="trash-alt" label={t('editor.removeRow')} onPress={() => onRemove(index)} />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { paddingVertical: 12 },
  invalid: { borderColor: theme.error },
  top: { flexDirection: 'row', alignItems: 'center', marginLeft: -14 },
  handle: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  tools: { flexDirection: 'row', margin: -8 },
}));
