export interface TestAccount {
  displayName: string;
  verifiedEmail: string;
  /** Shown under the name on the local identity page. */
  description: string;
}

/** Firebase links a provider sign-in to the Auth user with the same verified address, which is how these reach the seed. */
export const TEST_ACCOUNTS = {
  owner: { displayName: 'Mina', verifiedEmail: 'mina@minishop.example', description: 'Owner of Mini Shop' },
  staff: { displayName: 'Joon', verifiedEmail: 'joon@minishop.example', description: 'Staff at Mini Shop' },
  newSeller: {
    displayName: 'Yuna',
    verifiedEmail: 'yuna@newseller.example',
    description: 'New seller without a store',
  },
} satisfies Record<string, TestAccount>;
