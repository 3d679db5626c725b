import { useTranslation } from 'react-i18next';
import type { MenuRowProps } from '../../components/MenuRow';
import type { Moment } from '../../domain/debrief';
import { LIMITS } from '../../domain/limits';
import { createMark, type Mark } from '../../domain/marks';
import { VERDICTS, type Verdict } from '../../domain/vocabulary';
import { useAttempt } from '../../hooks/useAttempt';
import { VERDICT_EMBLEMS } from '../../theme/symbols';
import { useSessionEdit } from './useSessionEdit';

/** What the debrief can do to a session's marks. */
export function useMarkActions(sessionId: string) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const editSession = useSessionEdit(sessionId);

  const addMark = (mark: Mark) =>
    editSession(({ marks = [] }) => {
      if (marks.length >= LIMITS.marksPerSession)
        throw new Error(t('marks.full', { max: LIMITS.marksPerSession }));
      return { marks: [...marks, mark] };
    });

  const replace = (id: string, replacements: Mark[]) =>
    attempt(
      editSession(({ marks }) => ({
        marks: marks?.flatMap((mark) => (mark.id === id ? replacements : mark)),
      })),
    );

  const verdictAction = (verdict: Verdict, onPress: () => void): MenuRowProps => ({
    glyph: VERDICT_EMBLEMS[verdict].glyph,
    label: t(`marks.as.${verdict}`),
    onPress,
  });

  function actionsFor(moment: Moment): MenuRowProps[] {
    if ('entry' in moment) {
      return VERDICTS.map((verdict) =>
        verdictAction(verdict, () => attempt(addMark(createMark(verdict, moment.atSec, [moment.entry])))),
      );
    }
    const { id, mark } = moment;
    const { about, ...detached } = mark;
    const verdict = mark.verdict === 'good' ? 'mistake' : 'good';
    const detach: MenuRowProps = {
      glyph: 'unlink',
      label: t('marks.detach'),
      onPress: () => replace(id, [detached]),
    };
    return [
      verdictAction(verdict, () => replace(id, [{ ...mark, verdict }])),
      ...(about ? [detach] : []),
      { glyph: 'trash-alt', label: t('marks.remove'), danger: true, onPress: () => replace(id, []) },
    ];
  }

  return { addMark, actionsFor };
}
