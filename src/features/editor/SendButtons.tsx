import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { t } from '../../i18n';
import { useEditorValue } from './editorContext';
import type { EditorActions } from './useEditorActions';

export function SendButtons({ actions }: { actions: EditorActions }) {
  const isValid = useEditorValue(({ reading }) => reading.content !== null);
  const canIssue = useEditorValue(({ reading }) => Boolean(reading.content?.lines.length));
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
        label={t('editor.paidAndShare')}
        testID="paid-and-share"
        disabled={!canIssue}
        style={styles.main}
        onPress={actions.payAndShare}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 2 } });
