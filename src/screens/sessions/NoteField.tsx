import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import FieldLabel from '../../components/FieldLabel';
import TextBox from '../../components/TextBox';
import { LIMITS } from '../../domain/limits';
import type { Session } from '../../domain/session';
import { useAppState } from '../../hooks/useAppState';
import { failureText } from '../../hooks/useAttempt';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useStores } from '../../hooks/useStores';
import { facts } from '../../i18n/phrases';
import { useSessionEdit } from './useSessionEdit';

const SAVE_AFTER_MS = 300;

/** A note that saves itself: in a pause of the typing, and before the screen or the app is left. */
export default function NoteField({ session }: { session: Session }) {
  const { t } = useTranslation();
  const { clock } = useStores().services;
  const editSession = useSessionEdit(session.id);
  const [typed, setTyped] = useState<string>();
  const [hasSaved, setHasSaved] = useState(false);
  const [failure, setFailure] = useState<string>();
  const note = typed ?? session.note ?? '';
  const isUnsaved = note !== (session.note ?? '');
  const isTooLong = note.length > LIMITS.sessionNoteLength;

  /** Says whether the note is now safe. */
  async function save() {
    if (!isUnsaved || isTooLong) return !isUnsaved;
    try {
      await editSession(() => ({ note }));
      // From here the stored note shows, which another screen or a restore may change.
      setTyped((latest) => (latest === note ? undefined : latest));
      setHasSaved(true);
      setFailure(undefined);
      return true;
    } catch (error) {
      setFailure(failureText(t, error));
      return false;
    }
  }

  const saveLatest = useEffectEvent(save);
  useEffect(() => clock.after(SAVE_AFTER_MS, () => void saveLatest()), [clock, typed]);
  useAppState(() => void save());
  useLeaveGuard(isUnsaved, save);

  const error = isTooLong
    ? t('problem.tooLong', { max: LIMITS.sessionNoteLength, length: note.length })
    : failure;
  return (
    <FieldLabel label={facts(t('sessions.note'), hasSaved && !isUnsaved ? t('common.saved') : undefined)}>
      <TextBox
        multiline
        label={t('sessions.note')}
        placeholder={t('sessions.noteHint')}
        value={note}
        invalid={error !== undefined}
        onChangeText={setTyped}
      />
      {error !== undefined && <FieldError text={error} />}
      {failure !== undefined && isUnsaved && (
        <Button label={t('common.tryAgain')} onPress={() => void save()} />
      )}
    </FieldLabel>
  );
}
