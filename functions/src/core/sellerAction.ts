import type { StaffRole } from '@dangol/domain';
import type { z } from 'zod';
import type { ServerContext } from './serverContext';

export interface AuthenticatedUser {
  userId: string;
  /** Lower case. Null unless the identity provider verified the address. */
  verifiedEmail: string | null;
  displayName: string | null;
}

export interface AnonymousCaller {
  ipAddress: string;
}

export interface SignedInCaller extends AuthenticatedUser {
  /** A document id derived from the store, the user, the action and the client's request id. */
  idempotencyKey: string;
}

export interface StaffCaller extends SignedInCaller {
  storeId: string;
  role: StaffRole;
  staffName: string;
}

interface ActionForRole<Role extends string, Caller, Input, Output> {
  requiredRole: Role;
  schema: z.ZodType<Input>;
  run: (context: ServerContext, caller: Caller, input: Input) => Promise<Output>;
}

/** `staff` admits the owner too. `signed_in` needs no store, and `anonymous` no account. */
export type SellerAction<Input, Output> =
  | ActionForRole<'anonymous', AnonymousCaller, Input, Output>
  | ActionForRole<'signed_in', SignedInCaller, Input, Output>
  | ActionForRole<StaffRole, StaffCaller, Input, Output>;

/** The server half of a feature's `XActions` type in the domain. */
export type SellerActionTable<Actions> = {
  [Name in keyof Actions]: Actions[Name] extends { input: infer Input; output: infer Output }
    ? SellerAction<Input, Output>
    : never;
};
