import { StyleSheet, View } from "react-native";
import { Chip } from "../shared/Chip";
import { EmptyState } from "../shared/EmptyState";

const QUESTIONS = [
  "Is this space still available?",
  "What does the price include?",
  "How flexible is the term?",
];

/** A seeker's thread before its first message. A suggested question goes into the composer. */
export function NewThreadState({ thread, onSelectQuestion }) {
  return (
    <EmptyState
      icon="message-circle"
      title={`Say hello to ${thread.otherParty.firstName}`}
      message="Introduce your team, or start with a question."
    >
      <View style={styles.questions}>
        {QUESTIONS.map((question) => (
          <Chip
            key={question}
            role="button"
            label={question}
            selected
            onPress={() => onSelectQuestion(question)}
          />
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  questions: { alignItems: "center" },
});
