// The emulator enforces no indexes, but it reports those that the executed queries would need.
import { EMULATOR_PROJECT_ID, type ServiceAddresses } from '../../dev/ports';
import indexFile from '../../firestore.indexes.json';

function formatIndex(collectionGroup: string, { queryScope, fields }): string {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
  return `${queryScope} ${collectionGroup} (${fieldTexts.join(', ')})`;
}

export async function checkIndexCoverage({ host, ports }: ServiceAddresses): Promise<void> {
  const project = `projects/${EMULATOR_PROJECT_ID}`;
  const response = await fetch(
    `http://${host}:${ports.firestore}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  const requiredIndexes: string[] = (await response.json()).reports.map(({ index }) =>
    formatIndex(index.name.split('/').at(-3), index),
  );
  const declaredIndexes = [
    ...indexFile.indexes.map((index) => formatIndex(index.collectionGroup, index)),
    ...indexFile.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
      indexes.map((index) => formatIndex(collectionGroup, { ...index, fields: [{ ...index, fieldPath }] })),
    ),
  ];
  const missingIndexes = requiredIndexes.filter((index) => !declaredIndexes.includes(index));
  if (missingIndexes.length > 0) throw new Error(`firestore.indexes.json lacks:\n${missingIndexes.join('\n')}`);
  console.log(`firestore.indexes.json has all ${requiredIndexes.length} indexes that the tests’ queries need`);
}
