import { useTranslation } from 'react-i18next';
import GlyphButton from '../../components/GlyphButton';
import { useAttempt } from '../../hooks/useAttempt';
import { useStores } from '../../hooks/useStores';
import { reportPage } from '../../services/report/reportPage';
import type { DebriefProps } from './debriefProps';

export default function ShareReportButton({ session, log, candidate }: DebriefProps) {
  const { t } = useTranslation();
  const { files } = useStores().services;
  const attempt = useAttempt();

  function share() {
    const { title, page } = reportPage(
      { ...session, candidateName: candidate?.name ?? session.candidateName },
      log,
    );
    attempt(files.shareReport(title, page));
  }

  return <GlyphButton glyph="share-alt" label={t('sessions.shareReport')} onPress={share} />;
}
