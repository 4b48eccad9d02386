import type { ContentDatabase } from '../database/ContentDatabase';
import type { CoreContext } from '../runtime/CoreContext';
import { fail, succeed, type Outcome } from '../runtime/outcome';
import { toSingleLine } from '../text/normalizeText';
import { MAX_CATEGORY_NAME_LENGTH } from './limits';
import { getNameKey } from './names';

export const DEFAULT_CATEGORY_ID = 'general';

export interface Category {
  id: string;
  name: string;
  /** True for the default category until it is renamed. The interface then shows a translated name. */
  hasDefaultName: boolean;
  sourceCount: number;
}

type NameFailureCode = 'category_name_invalid' | 'category_name_taken';

/** Returns the default category's id if `categoryId` is absent or was deleted. */
export async function resolveCategoryId(db: ContentDatabase, categoryId?: string): Promise<string> {
  if (categoryId === undefined) return DEFAULT_CATEGORY_ID;
  const row = await db.selectFrom('categories').select('id').where('id', '=', categoryId).executeTakeFirst();
  return row?.id ?? DEFAULT_CATEGORY_ID;
}

async function listCategories(db: ContentDatabase): Promise<Category[]> {
  const rows = await db
    .selectFrom('categories')
    .select(['id', 'name', 'hasDefaultName', 'sourceCount'])
    .orderBy('sortOrder')
    .execute();
  return rows.map((row) => ({ ...row, hasDefaultName: row.hasDefaultName === 1 }));
}

function validateName(
  input: string,
  otherCategories: Category[],
  translatedDefaultName: string | undefined,
): Outcome<string, NameFailureCode> {
  const name = toSingleLine(input);
  if (name === '' || name.length > MAX_CATEGORY_NAME_LENGTH) return fail('category_name_invalid');
  const takenNames = otherCategories.flatMap((category) =>
    category.hasDefaultName ? [category.name, translatedDefaultName ?? category.name] : [category.name],
  );
  return takenNames.map(getNameKey).includes(getNameKey(name)) ? fail('category_name_taken') : succeed(name);
}

/** `translatedDefaultName` is the default category's name as the user sees it, which is also taken. */
export function createCategoryOperations({ adapters, db, changes }: CoreContext) {
  async function changeCategories<Result>(change: (transaction: ContentDatabase) => Promise<Result>) {
    const result = await db.transaction().execute(change);
    changes.emit({ topic: 'categories' });
    return result;
  }

  return {
    listCategories: () => listCategories(db),

    createCategory: (input: string, translatedDefaultName?: string) =>
      changeCategories(async (transaction): Promise<Outcome<{ categoryId: string }, NameFailureCode>> => {
        const name = validateName(input, await listCategories(transaction), translatedDefaultName);
        if (!name.ok) return name;
        const categoryId = adapters.idGenerator.createId();
        await transaction
          .insertInto('categories')
          .values(({ selectFrom }) => ({
            id: categoryId,
            name: name.value,
            sortOrder: selectFrom('categories').select((eb) =>
              eb(eb.fn.max('sortOrder'), '+', 1).as('nextSortOrder'),
            ),
          }))
          .execute();
        return succeed({ categoryId });
      }),

    renameCategory: (categoryId: string, input: string, translatedDefaultName?: string) =>
      changeCategories(async (transaction): Promise<Outcome<undefined, NameFailureCode>> => {
        const otherCategories = (await listCategories(transaction)).filter(({ id }) => id !== categoryId);
        const name = validateName(input, otherCategories, translatedDefaultName);
        if (!name.ok) return name;
        await transaction
          .updateTable('categories')
          .set({ name: name.value, hasDefaultName: 0 })
          .where('id', '=', categoryId)
          .execute();
        return succeed();
      }),

    /** Moves the category by `offset` positions. A negative `offset` moves it towards the start. */
    moveCategory: (categoryId: string, offset: number) =>
      changeCategories(async (transaction) => {
        const ids = (await listCategories(transaction)).map(({ id }) => id);
        const orderedIds = ids.filter((id) => id !== categoryId);
        orderedIds.splice(Math.max(0, ids.indexOf(categoryId) + offset), 0, categoryId);
        for (const [sortOrder, id] of orderedIds.entries()) {
          await transaction.updateTable('categories').set({ sortOrder }).where('id', '=', id).execute();
        }
      }),

    /** The foreign keys move the category's sources and queued imports to the default category. */
    async deleteCategory(categoryId: string): Promise<void> {
      if (categoryId === DEFAULT_CATEGORY_ID) {
        throw new RangeError(`categoryId (${categoryId}) is the default category, which cannot be deleted`);
      }
      await db.deleteFrom('categories').where('id', '=', categoryId).execute();
      changes.emit({ topic: 'categories', id: categoryId });
      changes.emit({ topic: 'sources' });
    },
  };
}
