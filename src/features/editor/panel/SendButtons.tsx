import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { t } from '../../../i18n';
import { useEditorState } from '../editorContext';
import { getValidContent } from '../state/editorStore';
import type { EditorActions } from '../useEditorActions';

export function SendButtons({ actions }: { actions: EditorActions }) {
  const isValid = useEditorState((state) => getValidContent(state) !== null);
  const canIssue = useEditorState((state) => Boolean(getValidContent(state)?.lines.length));
  return (
    <Row wrap>
      <Button
        kind="tonal"
        grow
        label={t('preview.title')}
        testID="preview"
        disabled={!isValid}
        onPress={actions.preview}
      />
      <Button
        kind="tonal"
        grow
        label={t('transition.issued.action')}
        testID="issue"
        disabled={!canIssue}
        onPress={actions.issue}
      />
      <Button
        grow
        label={t('transition.paidAndShare')}
        testID="paid-and-share"
        disabled={!canIssue}
        style={styles.main}
        onPress={actions.payAndShare}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 2 } });
