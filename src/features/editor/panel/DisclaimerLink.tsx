import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button, Touchable } from '../../../components/Button';
import { Sheet } from '../../../components/sheets/Sheet';
import { useOverlays } from '../../../context/overlays';
import { useTask } from '../../../context/useTask';
import { space } from '../../../design/tokens';
import { t } from '../../../i18n';

/** The disclaimer in one line. A tap shows the whole of it. */
export function DisclaimerLink() {
  const { showSheet } = useOverlays();
  const task = useTask<'show'>();
  const show = () =>
    showSheet((close) => (
      <Sheet title={t('disclaimer.heading')} body={t('disclaimer.text')}>
        <Button kind="tonal" label={t('common.close')} testID="cancel" onPress={close} />
      </Sheet>
    ));
  return (
    <Touchable
      label={`${t('disclaimer.short')} ${t('disclaimer.heading')}`}
      testID="disclaimer"
      style={styles.link}
      onPress={() => task.run('show', show)}
    >
      <AppText kind="fine" color="textMuted" align="center">
        {t('disclaimer.short')}{' '}
        <AppText kind="fine" color="primary" style={styles.more}>
          {t('disclaimer.heading')}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target takes in the gaps above and below it.
  link: { marginVertical: -space.xs },
  more: { textDecorationLine: 'underline' },
});
