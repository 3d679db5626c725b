import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import MenuSheet from '../../components/overlay/MenuSheet';
import { useOverlay } from '../../components/overlay/overlayContext';
import SectionTitle from '../../components/SectionTitle';
import ShowMore from '../../components/ShowMore';
import { momentsOf } from '../../domain/debrief';
import type { DebriefProps } from './debriefProps';
import LogRow from './LogRow';
import MarkSheet from './MarkSheet';
import { useMarkActions } from './useMarkActions';

export default function EventLog({ session, log }: DebriefProps) {
  const { t } = useTranslation();
  const show = useOverlay();
  const { addMark, actionsFor } = useMarkActions(session.id);
  return (
    <>
      <SectionTitle title={t('log.title')}>
        <Button
          glyph="plus"
          label={t('marks.add')}
          onPress={() => show(<MarkSheet session={session} log={log} onAdd={addMark} />)}
        />
      </SectionTitle>
      <Card role="group" aria-label={t('log.title')} style={styles.log}>
        <ShowMore items={momentsOf(session, log)} step={60}>
          {(moment) => (
            <LogRow
              key={moment.id}
              moment={moment}
              onOpen={(title) => show(<MenuSheet title={title} items={actionsFor(moment)} />)}
            />
          )}
        </ShowMore>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ log: { gap: 0, paddingHorizontal: 12, paddingVertical: 6 } });
