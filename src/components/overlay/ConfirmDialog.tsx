import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import Button from '../Button';
import Dialog from './Dialog';
import { useLayer } from './overlayContext';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  kind?: 'main' | 'danger';
  onConfirm: () => void;
  children?: ReactNode;
}

/** Our own, on every platform, since `Alert.alert` does nothing in a browser. */
export default function ConfirmDialog(props: Props) {
  const { title, message, confirmLabel, cancelLabel, kind = 'danger', onConfirm, children } = props;
  const { t } = useTranslation();
  const { close } = useLayer();
  // An open keyboard would cover the answers.
  useEffect(() => Keyboard.dismiss(), []);
  const answers = (
    <>
      <Button label={cancelLabel ?? t('common.cancel')} onPress={close} style={styles.answer} />
      <Button
        kind={kind}
        label={confirmLabel}
        style={styles.answer}
        onPress={() => {
          close();
          onConfirm();
        }}
      />
    </>
  );
  return (
    <Dialog title={title} message={message} answers={answers}>
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, minWidth: 120, minHeight: 52 } });
