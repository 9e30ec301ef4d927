import type { ReactNode } from 'react';

import { Notice } from './notice';

/** Goes above a list whose older rows only the server has. `rows` names them: "orders". */
export function OlderRowsMissing({ rows }: { rows: string }): ReactNode {
  return <Notice tone="warning" message={`Older ${rows} are missing here until the server can be reached.`} />;
}
