import { zodResolver } from "@hookform/resolvers/zod";
import type { ClosedGame, Player } from "@potright/domain";
import { useToast } from "@potright/ui";
import { type ReactNode, useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { z } from "zod";

import { useFormats } from "../../lib/formats";
import { createInputList, type InputList } from "../../lib/input-list";
import { createRequiredContext } from "../../lib/required-context";
import { createStore, type Store, useStore } from "../../lib/store";
import type { EntryDraft } from "./entry-draft";
import { createEntrySchema } from "./entry-schema";
import type { EntryValues } from "./entry-values";
import { computeLiveResult, type LiveResult } from "./live-result";
import type { LoadedEntry } from "./load-entry";

interface EntryForm {
  form: UseFormReturn<EntryValues, unknown, ClosedGame>;
  schema: z.ZodType<ClosedGame, EntryValues>;
  players: readonly Player[];
  gainInputs: InputList;
  liveResultStore: Store<LiveResult>;
  /** The player of the field that had the focus last, or null if that field is nobody's gain. */
  focusedPlayerStore: Store<Player | null>;
  /** True from the tap on Save. It stays true while the screen animates out, unless the save fails. */
  submittedStore: Store<boolean>;
}

const [EntryFormContext, useEntryForm] = createRequiredContext<EntryForm>("EntryFormContext");

export { useEntryForm };

export function useLiveResult<Slice>(selector: (liveResult: LiveResult) => Slice): Slice {
  return useStore(useEntryForm().liveResultStore, selector);
}

interface EntryFormProviderProps {
  entry: LoadedEntry;
  draft: EntryDraft;
  children: ReactNode;
}

/** Owns the form. On every change it recomputes the result once and writes the draft to disk. */
export function EntryFormProvider({ entry, draft, children }: EntryFormProviderProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [formats] = useState(useFormats());
  const { draftStore, group } = entry;
  const [schema] = useState(() => createEntrySchema(draft.gameId, formats));
  const form = useForm({
    defaultValues: draft.values,
    mode: "onChange",
    resolver: zodResolver(schema),
  });
  const [entryForm] = useState<EntryForm>(() => ({
    form,
    schema,
    players: group.players,
    gainInputs: createInputList(),
    liveResultStore: createStore(computeLiveResult(draft.values, formats)),
    focusedPlayerStore: createStore<Player | null>(null),
    submittedStore: createStore(false),
  }));

  useEffect(() => {
    return entryForm.form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        entryForm.liveResultStore.setState(computeLiveResult(values, formats));
        draftStore
          .writeDraft({ ...draft, values })
          .catch(() => showToast("error", t("errors.storage")));
      },
    });
  }, [entryForm, draft, draftStore, formats, showToast, t]);

  // Invalid text can appear without a keystroke: from a draft, or when a hidden field is shown again.
  const hasInvalidField = useStore(
    entryForm.liveResultStore,
    (liveResult) => liveResult.hasInvalidField,
  );
  useEffect(() => {
    if (hasInvalidField) void entryForm.form.trigger();
  }, [entryForm, hasInvalidField]);

  return <EntryFormContext value={entryForm}>{children}</EntryFormContext>;
}
