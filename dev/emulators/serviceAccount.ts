import './loopbackEnvironment';

import { generateKeyPairSync } from 'node:crypto';

import { DEV_PROJECT_ID } from '../ports';

interface ServiceAccount {
  clientEmail: string;
  privateKey: string;
}

function generatePrivateKey(): string {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/**
 * Returns an account that no cloud project knows. The key is generated on first use and
 * inherited by child processes, so the bucket server can verify what a function signed.
 */
export function getServiceAccount(): ServiceAccount {
  process.env.SPOKE_DEV_PRIVATE_KEY ??= generatePrivateKey();
  return {
    clientEmail: `functions@${DEV_PROJECT_ID}.invalid`,
    privateKey: process.env.SPOKE_DEV_PRIVATE_KEY,
  };
}
