import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type DefaultValues, type FieldValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { signalRefusal } from '@/lib/device/haptics';
import { perform } from '@/lib/live/records';
import type { Action } from '@/lib/warehouse/actions/scene';
import type { Outcome } from '@/lib/warehouse/refusal';

interface AdminForm<Typed extends FieldValues, Checked> extends UseFormReturn<Typed, unknown, Checked> {
  /** Why the last save failed, where no field is at fault. */
  problem: string | null;
  /** Checks the form and performs the action. Resolves with null if the form or the rules refuse. */
  save<T>(action: (fields: Checked) => Action<T>): Promise<{ fields: Checked; value: T } | null>;
}

export function useAdminForm<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>,
  defaults: NoInfer<Typed>,
): AdminForm<Typed, Checked> {
  const form = useForm<Typed, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: defaults as DefaultValues<Typed>,
  });
  const [problem, setProblem] = useState<string | null>(null);

  function take<T>(outcome: Outcome<T>): outcome is { ok: true; value: T } {
    if (outcome.ok) return true;
    const { field, message } = outcome.refusal;
    signalRefusal();
    // Only a text field shows an error, and takes the focus, which brings it into view.
    if (field && typeof form.getValues()[field] === 'string') {
      form.setError(field as Path<Typed>, { message }, { shouldFocus: true });
    } else setProblem(message);
    return false;
  }

  async function save<T>(action: (fields: Checked) => Action<T>): Promise<{ fields: Checked; value: T } | null> {
    let saved: { fields: Checked; value: T } | null = null;
    setProblem(null);
    await form.handleSubmit(async (fields) => {
      const outcome = await perform(action(fields));
      if (take(outcome)) saved = { fields, value: outcome.value };
    }, signalRefusal)();
    return saved;
  }

  return { ...form, problem, save };
}
