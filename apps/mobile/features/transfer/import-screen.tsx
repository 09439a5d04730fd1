import {
  Button,
  Column,
  EmptyState,
  ProgressBar,
  ScrollColumn,
  Text,
  useAnnouncement,
} from "@potright/ui";
import FileBraces from "lucide-react-native/icons/file-braces";
import FileX from "lucide-react-native/icons/file-x";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/screen";
import { useFormats } from "../../lib/formats";
import type { PickedFile } from "../../platform/file-types";
import { playHaptic } from "../../platform/haptics";
import { FileSummary } from "./file-summary";
import { ImportFooter } from "./import-footer";
import { useImportSelection } from "./import-selection";
import { describeProblem } from "./problem-text";
import { useFileCheck } from "./use-file-check";
import { useFilePicker } from "./use-file-picker";

function ChooseFileButton({ label, variant }: { label: string; variant?: "neutral" }) {
  const [selection, setSelection] = useImportSelection();
  const openPicker = useFilePicker((file) => setSelection({ ...selection, file }));
  return <Button label={label} onPress={openPicker} variant={variant} />;
}

function FileRefusal({ title, description }: { title: string; description: string }) {
  const { t } = useTranslation();
  useAnnouncement(`${title}. ${description}`);
  useEffect(() => playHaptic("error"), []);
  return (
    <ScrollColumn>
      <Column flexGrow={1} role="alert">
        <EmptyState
          action={<ChooseFileButton label={t("transfer.import.chooseAnother")} />}
          description={description}
          icon={FileX}
          title={title}
        />
      </Column>
    </ScrollColumn>
  );
}

function FileReview({ file }: { file: PickedFile }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const check = useFileCheck(file);
  switch (check.status) {
    case "checking":
      return (
        <ScrollColumn>
          <Column flexGrow={1} justifyContent="center" paddingHorizontal={16}>
            <ProgressBar fraction={check.fraction} label={t("transfer.import.checking")} />
            <Text color="textMuted" textAlign="center" variant="caption">
              {file.name}
            </Text>
          </Column>
        </ScrollColumn>
      );
    case "unreadable":
      return (
        <FileRefusal
          description={t("transfer.import.unreadableDescription")}
          title={t("transfer.import.unreadable")}
        />
      );
    case "invalid":
      return (
        <FileRefusal
          description={describeProblem(t, formats, check.problem)}
          title={t("transfer.import.invalid")}
        />
      );
    case "valid":
      return (
        <>
          <ScrollColumn>
            <FileSummary content={check.content} fileName={file.name} />
            <ChooseFileButton label={t("transfer.import.chooseAnother")} variant="neutral" />
          </ScrollColumn>
          <ImportFooter content={check.content} />
        </>
      );
  }
}

export function ImportScreen() {
  const { t } = useTranslation();
  const [{ file }] = useImportSelection();
  return (
    <Screen parentPath="/" title={t("transfer.import.title")}>
      {file ? (
        <FileReview file={file} key={file.uri} />
      ) : (
        <ScrollColumn>
          <EmptyState
            action={<ChooseFileButton label={t("transfer.import.chooseFile")} />}
            description={t("transfer.import.emptyDescription")}
            icon={FileBraces}
            title={t("transfer.import.emptyTitle")}
          />
        </ScrollColumn>
      )}
    </Screen>
  );
}
