import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/Button.jsx';
import { FieldError } from '../../components/fields/FieldFrame.jsx';
import { StitchLine } from '../../components/StitchLine.jsx';
import { RADII, SPACING, TYPOGRAPHY } from '../../constants/theme.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useColors } from '../../hooks/useColors.js';
import { useMessaging } from '../../hooks/useMessaging.js';
import { questionSchema } from '../../utils/api/chatSchemas.js';

const MAX_INPUT_HEIGHT = 120;

export function Composer({ isAwaitingReply, onSend }) {
  const colors = useColors();
  const { chatSession } = useMessaging();
  const draftText = useStore(chatSession.state, state => state.draftText);
  const { data: text, error } = questionSchema.safeParse(draftText);
  const canSend = !error && !isAwaitingReply;

  const [sendDraft] = useAsyncAction(async () => {
    if (!canSend) return;
    chatSession.setDraftText('');
    if (!(await onSend({ text }))) chatSession.prependDraftText(text);
  });

  return (
    <View style={styles.composer}>
      <StitchLine />
      {error && draftText.trim() ? <FieldError message={error.issues[0].message} /> : null}
      <View style={styles.row}>
        <TextInput
          aria-label="Your question"
          placeholder="Ask Perle"
          placeholderTextColor={colors.textMuted}
          value={draftText}
          onChangeText={chatSession.setDraftText}
          multiline
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={sendDraft}
          style={[
            styles.input,
            { color: colors.text, backgroundColor: colors.surface, borderColor: colors.outline },
          ]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color="onPrimary"
          disabled={!canSend}
          onPress={sendDraft}
          style={{ backgroundColor: colors.primary }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
