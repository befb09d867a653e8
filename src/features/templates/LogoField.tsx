import { useState } from 'react';
import { Image, Linking, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, Touchable } from '../../components/Button';
import { FieldLabel } from '../../components/Chips';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import { createThemedStyles } from '../../design/theme';
import { radius, space } from '../../design/tokens';
import { toPngUri } from '../../documents/pdf/logo';
import { isAppError } from '../../domain/errors';
import { t, translateError } from '../../i18n';
import type { PickedLogo } from '../../native/images/types';

const SHAPES = ['square', 'whole'] as const;
type Shape = (typeof SHAPES)[number];

interface LogoFieldProps {
  png: string | null;
  onChange(png: string | null): void;
}

/** On white, as it will be printed. */
function LogoPicture({ png }: { png: string }) {
  const styles = useStyles();
  return (
    <View style={styles.paper}>
      <Image
        source={{ uri: toPngUri(png) }}
        aria-label={t('templates.logo')}
        alt={t('templates.logo')}
        resizeMode="contain"
        style={styles.picture}
      />
    </View>
  );
}

function ShapeChoices({
  shapes,
  png,
  onChange,
}: LogoFieldProps & { shapes: Record<Shape, string> }) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('templates.logoShape')} style={styles.choices}>
      {SHAPES.map((shape) => (
        <Touchable
          key={shape}
          role="radio"
          label={t(`templates.logoShapes.${shape}`)}
          testID={`logo-${shape}`}
          aria-checked={shapes[shape] === png}
          style={[styles.choice, shapes[shape] === png && styles.chosen]}
          onPress={() => onChange(shapes[shape])}
        >
          <LogoPicture png={shapes[shape]} />
          <AppText kind="label" align="center" color={shapes[shape] === png ? 'onPrimary' : 'text'}>
            {t(`templates.logoShapes.${shape}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

export function LogoField({ png, onChange }: LogoFieldProps) {
  const { device } = useServices();
  const task = useTask<'pick'>();
  const [picked, setPicked] = useState<PickedLogo | null>(null);
  const [failure, setFailure] = useState<unknown>(null);

  // The specification's square is the default. The whole picture is shown beside it, a tap away.
  function takeLogo(logo: PickedLogo | null) {
    setPicked(logo);
    onChange(logo?.square ?? logo?.whole ?? null);
  }

  const pick = () =>
    task.run('pick', () => {
      setFailure(null);
      return device.pickLogo().then((logo) => logo && takeLogo(logo), setFailure);
    });

  return (
    <Column gap="xs">
      <FieldLabel>{t('templates.logo')}</FieldLabel>
      {picked?.square ? (
        <ShapeChoices shapes={{ ...picked, square: picked.square }} png={png} onChange={onChange} />
      ) : (
        png && <LogoPicture png={png} />
      )}
      <Row wrap>
        <Button
          kind="tonal"
          icon="logo"
          label={t('templates.chooseLogo')}
          testID="choose-logo"
          busy={task.running !== null}
          onPress={pick}
        />
        {png && (
          <Button kind="plain" label={t('templates.removeLogo')} onPress={() => takeLogo(null)} />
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

const useStyles = createThemedStyles((palette) => ({
  paper: {
    padding: space.xs,
    borderRadius: radius.control - 3,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: '#FFFFFF',
  },
  picture: { width: '100%', height: 64 },
  choices: { alignItems: 'stretch' },
  choice: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: space.xxs,
    padding: 3,
    paddingBottom: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.surfaceVariant,
  },
  chosen: { backgroundColor: palette.primary },
}));
