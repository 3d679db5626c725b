import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/overlay/ConfirmDialog';
import { useOverlay } from '../../components/overlay/overlayContext';
import { useDispatch } from './useLesson';

export default function EndButton() {
  const { t } = useTranslation();
  const show = useOverlay();
  const dispatch = useDispatch();
  const question = (
    <ConfirmDialog
      title={t('console.endTitle')}
      message={t('console.endMessage')}
      confirmLabel={t('console.endConfirm')}
      onConfirm={() => dispatch({ type: 'end' })}
    />
  );
  return (
    <Button
      kind="danger"
      glyph="stop"
      label={t('console.end')}
      onPress={() => show(question)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: 8 } });
