import { generateSigningKey } from '../stack/signingKey';

// Prints a new record-signing key for a deployment. See docs/deployment.md.
for (const [name, value] of Object.entries(generateSigningKey())) console.log(`${name}='${value}'`);
