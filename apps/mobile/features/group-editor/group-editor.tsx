import { zodResolver } from "@hookform/resolvers/zod";
import type { Group, Player } from "@potright/domain";
import { Button, FooterBar, FormLayout, Section } from "@potright/ui";
import { useEffect, useState } from "react";
import { useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/screen";
import { createInputList } from "../../lib/input-list";
import { getGroupPath, navigateBack } from "../../lib/navigation";
import { useAsyncAction } from "../../lib/use-async-action";
import { playHaptic } from "../../platform/haptics";
import { DiscardGuard } from "./discard-guard";
import { GroupFields } from "./group-fields";
import { groupFormSchema, resizePlayers } from "./group-form";
import { PlayerList } from "./player-list";
import { useEdgeScroller } from "./use-edge-scroller";

interface GroupEditorProps {
  initialGroup: Group;
  isNew: boolean;
  onSave: (group: Group) => Promise<void>;
}

export function GroupEditor({ initialGroup, isNew, onSave }: GroupEditorProps) {
  const { t } = useTranslation();
  const parentPath = isNew ? "/" : getGroupPath(initialGroup.id);
  const edgeScroller = useEdgeScroller();
  const form = useForm({
    defaultValues: { ...initialGroup, playerCount: String(initialGroup.players.length) },
    mode: "all",
    resolver: zodResolver(groupFormSchema),
  });
  const { isDirty, isValid } = form.formState;
  const playerArray = useFieldArray({ control: form.control, name: "players", keyName: "key" });
  const [hiddenPlayers, setHiddenPlayers] = useState<Player[]>([]);
  const [nameInputs] = useState(createInputList);
  const [isSaved, setIsSaved] = useState(false);

  function changePlayerCount(count: number) {
    const { visible, hidden } = resizePlayers(form.getValues("players"), hiddenPlayers, count);
    playerArray.replace(visible);
    setHiddenPlayers(hidden);
  }

  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(async ({ id, name, players }) => {
      await onSave({ id, name, players });
      playHaptic("success");
      setIsSaved(true);
    }),
    { fallbackMessage: t("errors.storage") },
  );

  // Navigates after the render in which DiscardGuard has stopped blocking.
  useEffect(() => {
    if (isSaved) navigateBack(parentPath);
  }, [isSaved, parentPath]);

  const footer = (
    <FooterBar>
      <Button
        isBusy={isSaving || isSaved}
        isDisabled={!isValid}
        label={t("common.save")}
        onPress={submitForm}
      />
    </FooterBar>
  );

  return (
    <Screen parentPath={parentPath} title={isNew ? t("groups.new") : t("groups.edit")}>
      <FormLayout footer={footer} {...edgeScroller.scrollViewProps}>
        <GroupFields
          form={form}
          isNew={isNew}
          onChangePlayerCount={changePlayerCount}
          onNext={() => nameInputs.focusInput(0)}
        />
        <Section title={t("groups.editor.players")}>
          <PlayerList
            edgeScroller={edgeScroller}
            form={form}
            nameInputs={nameInputs}
            playerArray={playerArray}
          />
        </Section>
      </FormLayout>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSaved} />
    </Screen>
  );
}
