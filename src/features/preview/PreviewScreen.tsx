import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, IconButton, Touchable } from '../../components/Button';
import { ChipGroup } from '../../components/Chips';
import { QueryFallback } from '../../components/EmptyState';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { BottomBar, pageStyles, Screen } from '../../components/Page';
import { useReceipt, useSettings } from '../../context/queries';
import type { ScreenProps } from '../../context/routes';
import { useServices } from '../../context/services';
import { useTask } from '../../context/useTask';
import { space } from '../../design/tokens';
import { PAPERS } from '../../domain/paper';
import type { ReceiptWithLines } from '../../domain/receipt';
import { t } from '../../i18n';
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
  const button = (icon: 'zoomIn' | 'zoomOut', to: number) => (
    <IconButton
      icon={icon}
      label={t(`preview.${icon}`)}
      disabled={to < 1 || to > MAX_ZOOM}
      onPress={() => onZoom(to)}
    />
  );
  return (
    <Row style={styles.zoom}>
      {button('zoomOut', zoom - 0.5)}
      {button('zoomIn', zoom + 0.5)}
    </Row>
  );
}

type PreviewProps = ScreenProps<'Preview'> & { receipt: ReceiptWithLines };

function Preview({ navigation, route, receipt }: PreviewProps) {
  const { id, unsaved } = route.params;
  const { store } = useServices();
  const { paper } = useSettings();
  const pages = usePages(id, unsaved?.content);
  const { lacksBusiness, offerBusiness, send } = useSendPdf(receipt);
  const [zoom, setZoom] = useState(1);
  const choosing = useTask<'choose'>();
  const sending = useTask<'share' | 'save' | 'print'>();

  function chooseTemplate(templateId: string) {
    if (!unsaved) {
      choosing.run('choose', () => store.chooseTemplate(id, templateId));
      return;
    }
    navigation.setParams({ unsaved: { ...unsaved, content: { ...unsaved.content, templateId } } });
    navigation.dispatch({ ...CommonActions.setParams({ templateId }), source: unsaved.editorKey });
  }

  const sender = (to: 'share' | 'save' | 'print') => ({
    label: t(`preview.${to}`),
    testID: to === 'save' ? 'save-to-files' : to,
    busy: sending.running === to,
    grow: true,
    onPress: () =>
      sending.run(to, async () => {
        // Saved first, so that a number which has left the phone is never given out again.
        if (unsaved) await store.saveDraft(id, unsaved.content);
        await send(to);
      }),
  });

  return (
    <Screen>
      <Column style={[pageStyles.column, styles.options]}>
        <Row>
          <Column fill>
            <ChipGroup
              label={t('preview.paper')}
              hideLabel
              scrolls
              options={PAPER_CHOICES}
              value={paper}
              onSelect={(chosen) =>
                choosing.run('choose', () => store.updateSettings({ paper: chosen }))
              }
            />
          </Column>
          {Platform.OS === 'web' && <ZoomButtons zoom={zoom} onZoom={setZoom} />}
        </Row>
        {receipt.status === 'draft' && (
          <TemplateChoices
            inStrip
            value={(unsaved?.content ?? receipt).templateId}
            stored={receipt.templateId}
            onChoose={chooseTemplate}
          />
        )}
        {lacksBusiness && (
          <Touchable
            label={t('preview.addBusiness')}
            testID="add-business"
            onPress={() => choosing.run('choose', offerBusiness)}
          >
            <Notice tone="warning" icon="add" text={t('preview.addBusiness')} />
          </Touchable>
        )}
      </Column>
      <Column fill>
        {pages.data ? (
          <PagesView pages={pages.data} label={pages.data.title} testID="pdf-frame" zoom={zoom} />
        ) : (
          <QueryFallback queries={[pages]} />
        )}
      </Column>
      <BottomBar>
        <Row wrap>
          <Button kind="tonal" {...sender('print')} />
          <Button kind="tonal" {...sender('save')} />
          <Button icon="share" {...sender('share')} />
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
  options: { paddingVertical: space.xxs },
  zoom: { gap: 0, marginRight: -space.sm },
});
