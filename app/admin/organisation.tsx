import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/button';
import { Columns } from '@/components/columns';
import { FieldFrame } from '@/components/field-frame';
import { FormText } from '@/components/form-fields';
import { goBack } from '@/components/header';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { LetterheadPreview } from '@/components/shipments/letterhead-preview';
import { messageOf, toast } from '@/components/toast';
import { useLeaveGuard } from '@/components/use-leave-guard';
import { pickLogo } from '@/lib/device/logo';
import { currentRecords, perform } from '@/lib/live/records';
import { saveOrganisation } from '@/lib/warehouse/actions/records';
import { FIELDS, type Fields } from '@/lib/warehouse/fields';
import { ORGANISATION_ID } from '@/lib/warehouse/founding';
import { LIMITS } from '@/lib/warehouse/limits';
import { need } from '@/lib/warehouse/lookups';

const schema = FIELDS.organisations.omit({ logoId: true });

export default function OrganisationScreen(): ReactNode {
  const [before] = useState(() => need(currentRecords(), 'organisations', ORGANISATION_ID));
  // Undefined keeps the logo that is saved, and null removes it.
  const [newLogo, setNewLogo] = useState<Fields<'logos'> | null>();
  const [logoError, setLogoError] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: before.name ?? '', address: before.address ?? '', contact: before.contact ?? '' },
  });
  const typed = useWatch({ control });
  const leave = useLeaveGuard(formState.isDirty || newLogo !== undefined);
  const savedLogo = before.logoId ? currentRecords().get('logos', before.logoId) : undefined;
  const logo = newLogo === undefined ? savedLogo : (newLogo ?? undefined);
  const shown = (text?: string | null): string | null => text?.trim().slice(0, LIMITS.address) || null;

  async function chooseLogo(): Promise<void> {
    setLogoError(undefined);
    try {
      const picked = await pickLogo();
      if (picked) setNewLogo(picked);
    } catch (error) {
      setLogoError(messageOf(error));
    }
  }

  const save = handleSubmit(async (fields) => {
    const outcome = await perform(saveOrganisation(before, fields, newLogo));
    if (!outcome.ok) return setProblem(outcome.refusal.message);
    toast('Organisation saved.');
    leave(() => goBack('/admin'));
  });

  return (
    <Screen
      title="Organisation"
      back="/admin"
      footer={
        <>
          <Notice tone="danger" message={problem} />
          <Button label="Save" onPress={() => save()} />
        </>
      }
    >
      <LetterheadPreview
        sender={{ name: shown(typed.name), address: shown(typed.address), contact: shown(typed.contact), logo }}
      />
      <FormText control={control} name="name" label="Name" autoCapitalize="words" />
      <FormText control={control} name="address" label="Address" multiline autoCapitalize="words" />
      <FormText
        control={control}
        name="contact"
        label="Contact"
        hint="A phone number, an e-mail address, or both."
        autoCapitalize="none"
      />
      <FieldFrame label="Logo" hint="A PNG or JPEG that shows well on white paper." error={logoError}>
        <Columns>
          <Button compact kind="secondary" label={logo ? 'Change logo' : 'Choose logo'} onPress={chooseLogo} />
          {logo && (
            <Button
              compact
              kind="danger"
              label="Remove logo"
              onPress={() => setNewLogo(savedLogo ? null : undefined)}
            />
          )}
        </Columns>
      </FieldFrame>
    </Screen>
  );
}
