import { useState } from 'react';
import { Image, Linking, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { FieldLabel } from '../../components/Chips';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import { radius } from '../../design/tokens';
import { isAppError } from '../../domain/errors';
import { t, translateError } from '../../i18n';

interface LogoFieldProps {
  png: string | null;
  onChange(png: string | null): void;
}

export function LogoField({ png, onChange }: LogoFieldProps) {
  const { device } = useServices();
  const task = useTask<'pick'>();
  const [failure, setFailure] = useState<unknown>(null);

  const pick = () =>
    task.run('pick', () => {
      setFailure(null);
      return device.pickLogo().then((picked) => picked && onChange(picked), setFailure);
    });

  return (
    <Column gap="xxs">
      <FieldLabel>{t('templates.logoSquare')}</FieldLabel>
      <Row wrap>
        {png && (
          <Image
            source={{ uri: `data:image/png;base64,${png}` }}
            aria-label={t('templates.logo')}
            alt={t('templates.logo')}
            style={styles.logo}
          />
        )}
        <Button
          kind="tonal"
          icon="logo"
          label={t('templates.chooseLogo')}
          testID="choose-logo"
          busy={task.running !== null}
          onPress={pick}
        />
        {png && (
          <Button kind="plain" label={t('templates.removeLogo')} onPress={() => onChange(null)} />
        )}
      </Row>
      {failure !== null && (
        <Notice tone="error" testID="logo-error" text={translateError(failure)}>
          {isAppError(failure, 'photosDenied') && (
            <Button
              kind="plain"
              label={t('templates.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          )}
        </Notice>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  logo: { width: 64, height: 64, borderRadius: radius.control, backgroundColor: '#FFFFFF' },
});
