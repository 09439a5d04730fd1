import { createExportFileName, writeExportFile, writeScoreboardCsv } from "@potright/domain";
import { Button, Column, FieldError, MenuItem, Notice, ProgressBar } from "@potright/ui";
import { format } from "date-fns/format";
import { useLocales } from "expo-localization";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileBraces from "lucide-react-native/icons/file-braces";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../lib/use-async-action";
import type { FileExtension } from "../../platform/file-types";
import { shareFile } from "../../platform/share-file";
import { useCurrentGroup } from "../groups/current-group";
import { listAllGames } from "./group-games";
import { createProgressReporter } from "./progress-reporter";
import { useMountedRef } from "./use-mounted-ref";

const CHOICES = [
  { extension: "json", icon: FileBraces },
  { extension: "csv", icon: FileSpreadsheet },
] as const;

/** The content of a Dialog. It stays open, because iOS presents the share sheet on top of it. */
export function ExportChoices({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const group = useCurrentGroup();
  const [locale] = useLocales();
  const mountedRef = useMountedRef();
  const [fraction, setFraction] = useState(0);
  const [lastExport, setLastExport] = useState<{ name: string; isDownloaded: boolean }>();
  const [errorMessage, setErrorMessage] = useState<string>();

  function createFileText(extension: FileExtension): Promise<string> {
    const reportProgress = createProgressReporter(setFraction);
    if (extension === "json") return writeExportFile(group, listAllGames(group), reportProgress);
    const labels = { ...t("transfer.csv", { returnObjects: true }), guests: t("common.guests") };
    return writeScoreboardCsv(group, { labels, locale }, reportProgress);
  }

  const [exportGroup, isExporting] = useAsyncAction(
    async (extension: FileExtension) => {
      setLastExport(undefined);
      setErrorMessage(undefined);
      const text = await createFileText(extension);
      if (!mountedRef.current) return;
      setFraction(1);
      const name = createExportFileName(group.name, format(new Date(), "yyyy-MM-dd"), extension);
      const delivery = await shareFile({ name, extension, text });
      setLastExport({ name, isDownloaded: delivery === "downloaded" });
    },
    { fallbackMessage: t("transfer.export.failed"), onError: setErrorMessage },
  );

  if (isExporting) return <ProgressBar fraction={fraction} label={t("transfer.export.progress")} />;
  return (
    <>
      <Column gap={4}>
        {CHOICES.map(({ extension, icon }) => (
          <MenuItem
            description={t(`transfer.export.${extension}Description`)}
            icon={icon}
            key={extension}
            label={t(`transfer.export.${extension}`)}
            onPress={() => exportGroup(extension)}
          />
        ))}
      </Column>
      {lastExport?.isDownloaded && (
        <Column role="status">
          <Notice
            icon={CircleCheck}
            message={lastExport.name}
            title={t("transfer.export.downloaded")}
            tone="positive"
          />
        </Column>
      )}
      <FieldError message={errorMessage} />
      <Button
        label={t(lastExport ? "common.done" : "common.cancel")}
        onPress={onClose}
        variant="neutral"
      />
    </>
  );
}
