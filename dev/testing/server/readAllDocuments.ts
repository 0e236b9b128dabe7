import type {
  DocumentData,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';

/** Returns the data of every document below `parent` by path, including those whose parent is deleted. */
export async function readAllDocuments(
  parent: Firestore | DocumentReference,
): Promise<Record<string, DocumentData>> {
  const documents: Record<string, DocumentData> = {};
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const data = (await reference.get()).data();
      if (data) {
        documents[reference.path] = data;
      }
      Object.assign(documents, await readAllDocuments(reference));
    }
  }
  return documents;
}
