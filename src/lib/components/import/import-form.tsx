import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ImportRow } from "@/src/lib/api/generated";
import { previewWordList } from "@/src/lib/api/preview-word-list";
import { Button } from "@/src/lib/components/button";
import { ErrorText } from "@/src/lib/components/error-text";
import { ScreenContent, ScreenFooter } from "@/src/lib/components/screen";
import { SectionTitle } from "@/src/lib/components/section-title";
import { Surface } from "@/src/lib/components/surface";
import { Text } from "@/src/lib/components/text";
import { TextField } from "@/src/lib/components/text-field";
import { useAccount } from "@/src/lib/contexts/account-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { useErrorMessage } from "@/src/lib/hooks/use-error-message";

type Props = {
  text: string;
  onChangeText: (text: string) => void;
  onPreview: (rows: ImportRow[]) => void;
};

export function ImportForm({ text, onChangeText, onPreview }: Props) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { fileGateway } = useServices();
  const getErrorMessage = useErrorMessage();

  const {
    mutate: requestPreview,
    variables: source,
    error,
    isPending,
  } = useMutation({
    mutationFn: async (requestedSource: "file" | "text") => {
      const file =
        requestedSource === "file"
          ? await fileGateway.pickFile()
          : fileGateway.createFile({ name: "pasted-words.txt", mimeType: "text/plain", text });
      if (file !== null) {
        onPreview(await previewWordList(api, file));
      }
    },
  });

  return (
    <>
      <ScreenContent>
        <Surface>
          <SectionTitle>{t("import.fileTitle")}</SectionTitle>
          <Text>{t("import.fileHint")}</Text>
          <Button
            variant="secondary"
            icon="import"
            label={t("import.chooseFile")}
            onPress={() => requestPreview("file")}
            isLoading={isPending && source === "file"}
          />
        </Surface>
        <TextField
          label={t("import.pasteLabel")}
          defaultValue={text}
          onChangeText={onChangeText}
          autoCapitalize="none"
          autoCorrect={false}
          multiline
          style={styles.input}
        />
      </ScreenContent>
      <ScreenFooter>
        {error && <ErrorText>{getErrorMessage(error)}</ErrorText>}
        <Button
          label={t("import.preview")}
          onPress={() => requestPreview("text")}
          isDisabled={text.trim() === ""}
          isLoading={isPending && source === "text"}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 160 },
});
