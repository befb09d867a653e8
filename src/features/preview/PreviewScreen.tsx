import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { Button, IconButton, Touchable } from '../../components/Button';
import { ChipGroup, ChipRow } from '../../components/Chips';
import { QueryFallback } from '../../components/EmptyState';
import { Card, Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { BottomBar, Screen } from '../../components/Page';
import { useOverlays } from '../../context/overlays';
import { useReceipt, useSettings } from '../../context/queries';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import { space } from '../../design/tokens';
import { PAPERS } from '../../domain/paper';
import type { ReceiptWithLines } from '../../domain/receipt';
import { t, translateError } from '../../i18n';
import type { SendTarget } from '../../native/files/types';
import { PagesView } from '../../native/views/PagesView';
import { TemplateChoices } from './TemplateChoices';
import { usePages } from './usePages';
import { useSendPdf } from './useSendPdf';

const PAPER_CHOICES = PAPERS.map((value) => ({
  value,
  label: t(`preview.papers.${value}`),
  testID: `paper-${value}`,
}));
const MAX_ZOOM = 3;

/** For web. On a phone, a pinch zooms. */
function ZoomButtons({ zoom, onZoom }: { zoom: number; onZoom(zoom: number): void }) {
  const renderButton = (icon: 'zoomIn' | 'zoomOut', to: number) => (
    <IconButton
      icon={icon}
      label={t(`preview.${icon}`)}
      disabled={to < 1 || to > MAX_ZOOM}
      onPress={() => onZoom(to)}
    />
  );
  return (
    <Card flush style={styles.zoom}>
      {renderButton('zoomOut', zoom - 0.5)}
      {renderButton('zoomIn', zoom + 0.5)}
    </Card>
  );
}

type PreviewProps = ScreenProps<'Preview'> & { receipt: ReceiptWithLines };

/** The papers and, for a Draft, the templates, in one strip that leaves the screen to the page. */
function Choices({ navigation, route, receipt }: PreviewProps) {
  const { id, unsaved } = route.params;
  const { store } = useServices();
  const { toast } = useOverlays();
  const { paper } = useSettings();
  // Not `useTask`, which would drop a tap that comes while the last one is being stored.
  const showFailure = (error: unknown) => toast(translateError(error));

  function chooseTemplate(templateId: string) {
    if (!unsaved) {
      store.chooseTemplate(id, templateId).catch(showFailure);
      return;
    }
    navigation.setParams({ unsaved: { ...unsaved, content: { ...unsaved.content, templateId } } });
    navigation.dispatch({ ...CommonActions.setParams({ templateId }), source: unsaved.editorKey });
  }

  return (
    <ChipRow scrolls>
      <Row style={styles.choices}>
        <ChipGroup
          label={t('preview.paper')}
          hideLabel
          options={PAPER_CHOICES}
          value={paper}
          onSelect={(chosen) => void store.updateSettings({ paper: chosen }).catch(showFailure)}
        />
        {receipt.status === 'draft' && (
          <>
            <Divider style={styles.divider} />
            <TemplateChoices
              hideLabel
              value={(unsaved?.content ?? receipt).templateId}
              stored={receipt.templateId}
              onChoose={chooseTemplate}
            />
          </>
        )}
      </Row>
    </ChipRow>
  );
}

function Preview(props: PreviewProps) {
  const { id, unsaved } = props.route.params;
  const pages = usePages(id, unsaved?.content);
  const { lacksBusiness, askForBusiness, send } = useSendPdf(props.receipt);
  const [zoom, setZoom] = useState(1);
  const task = useTask<SendTarget | 'business'>();

  const getSendProps = (to: SendTarget) => ({
    label: t(`preview.${to}`),
    testID: to === 'save' ? 'save-to-files' : to,
    busy: task.running === to,
    grow: true,
    onPress: () => task.run(to, () => send(to, unsaved?.content)),
  });

  return (
    <Screen>
      <Column style={styles.strip}>
        <Choices {...props} />
      </Column>
      <Column fill>
        {pages.data ? (
          <PagesView pages={pages.data} label={pages.data.title} testID="pdf-frame" zoom={zoom} />
        ) : (
          <QueryFallback queries={[pages]} />
        )}
        {Platform.OS === 'web' && <ZoomButtons zoom={zoom} onZoom={setZoom} />}
      </Column>
      <BottomBar>
        {lacksBusiness && (
          <Touchable
            label={t('preview.addBusiness')}
            testID="add-business"
            style={styles.notice}
            onPress={() => task.run('business', askForBusiness)}
          >
            <Notice tone="warning" icon="add" text={t('preview.addBusiness')} />
          </Touchable>
        )}
        <Row wrap>
          <Button kind="tonal" {...getSendProps('print')} />
          <Button kind="tonal" {...getSendProps('save')} />
          <Button icon="share" {...getSendProps('share')} />
        </Row>
      </BottomBar>
    </Screen>
  );
}

export function PreviewScreen(props: ScreenProps<'Preview'>) {
  const receipt = useReceipt(props.route.params.id);
  return receipt.data ? (
    <Preview {...props} receipt={receipt.data} />
  ) : (
    <QueryFallback queries={[receipt]} />
  );
}

const styles = StyleSheet.create({
  strip: { maxWidth: '100%', alignSelf: 'center' },
  // Tight, so that on a narrow screen a cut-off chip shows that the strip goes on.
  choices: { paddingHorizontal: space.xs, paddingVertical: 2 },
  divider: { width: 1, height: space.xl },
  notice: { marginVertical: -space.xxs },
  zoom: { position: 'absolute', right: space.sm, bottom: space.xs, flexDirection: 'row' },
});
