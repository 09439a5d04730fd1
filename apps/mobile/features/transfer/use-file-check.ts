import { type FileProblem, type GroupImport, readExportFile } from "@potright/domain";
import { useEffect, useState } from "react";

import type { PickedFile } from "../../platform/file-types";
import { createProgressReporter } from "./progress-reporter";

type FileCheck =
  | { status: "checking"; fraction: number }
  | { status: "valid"; content: GroupImport }
  | { status: "invalid"; problem: FileProblem }
  | { status: "unreadable" };

async function checkFile(
  file: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<FileCheck> {
  try {
    const outcome = await readExportFile(file, createProgressReporter(onProgress));
    return outcome.ok
      ? { status: "valid", content: outcome.value }
      : { status: "invalid", problem: outcome.error };
  } catch {
    return { status: "unreadable" };
  }
}

/** Reads and validates `file`. The calling component must have `file.uri` as its key. */
export function useFileCheck(file: PickedFile): FileCheck {
  const [check, setCheck] = useState<FileCheck>({ status: "checking", fraction: 0 });
  useEffect(() => {
    void checkFile(file, (fraction) => setCheck({ status: "checking", fraction })).then(setCheck);
  }, [file]);
  return check;
}
