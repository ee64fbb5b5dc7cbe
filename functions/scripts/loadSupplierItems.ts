import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { importSupplierItems } from '../src/products/importSupplierItems';
import { parseSupplierCatalogue } from '../src/products/parseSupplierCatalogue';

const USAGE = 'Usage: npm run suppliers:load -- FILE (--project PROJECT_ID | --dry-run)';

async function loadSupplierItems(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' }, 'dry-run': { type: 'boolean' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1 || (!values.project && !values['dry-run'])) throw new Error(USAGE);

  const items = parseSupplierCatalogue(await readFile(filePath));
  if (values['dry-run']) {
    console.log(JSON.stringify(items, null, 2));
    return;
  }
  const firestore = getFirestore(initializeApp({ projectId: values.project }));
  const { withdrawnCount } = await importSupplierItems(firestore, items);
  console.log(`Catalogue loaded: itemCount=${items.length}, withdrawnCount=${withdrawnCount}`);
}

loadSupplierItems().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
