import type { ReactNode } from 'react';

import { CatalogueForm } from '@/components/admin/catalogue-form';
import { SignInCode } from '@/components/admin/sign-in-code';
import { FormSegmented, FormSwitch, FormText } from '@/components/form-fields';
import { FIELDS } from '@/lib/warehouse/fields';

const ROLES = [
  { value: 'staff', label: 'Staff' },
  { value: 'admin', label: 'Admin' },
];

export default function UserScreen(): ReactNode {
  return (
    <CatalogueForm
      table="users"
      schema={FIELDS.users}
      nameOf={({ displayName }) => displayName}
      valuesOf={(user) => ({
        displayName: user?.displayName ?? '',
        email: user?.email ?? '',
        role: user?.role ?? 'staff',
        active: user?.active ?? true,
      })}
    >
      {(control, user) => (
        <>
          <FormText control={control} name="displayName" label="Name" autoCapitalize="words" />
          <FormText
            control={control}
            name="email"
            label="E-mail"
            inputMode="email"
            autoCapitalize="none"
            hint="Sign-in codes go here."
          />
          <FormSegmented
            control={control}
            name="role"
            label="Role"
            options={ROLES}
            hint="Staff work the floor. Admins also have these screens."
          />
          {user && (
            <>
              <FormSwitch
                control={control}
                name="active"
                label="Active"
                hint="An inactive user is signed out, and stays in the history."
              />
              <SignInCode user={user} />
            </>
          )}
        </>
      )}
    </CatalogueForm>
  );
}
