import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { SendCode } from '@/server/accounts/send-code';
import type { Caller } from '@/server/accounts/tokens';
import type { Settings } from '@/server/settings';
import type { Warehouse } from '@/server/warehouse';

export interface Services {
  warehouse: Warehouse;
  settings: Settings;
  sendCode: SendCode;
}

/** A group of routes. Body parsers that it adds stay its own. */
export type Routes = FastifyPluginAsyncZod<Services>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is any signed-in, active user. */
    access?: 'anyone' | 'admin';
  }

  interface FastifyRequest {
    /** Not set on a route that is open to anyone. */
    caller: Caller;
  }
}
