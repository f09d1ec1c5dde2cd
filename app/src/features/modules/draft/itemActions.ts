import type { DraftContent, DraftQuestion, DraftStep } from '@lanyard/domain/entities/moduleDraft';
import { LIMITS } from '@lanyard/domain/limits';
import { insertItem, removeItem, replaceItem } from '@lanyard/domain/modules/listEdits';
import type { DraftSession } from './DraftSession';

export interface ItemActions<Item> {
  maxCount: number;
  /** Returns false, and changes nothing, when the list is full. */
  insert(item: Item, index: number): boolean;
  update(id: string, getFields: (item: Item) => Partial<Item>): void;
  move(id: string, index: number): void;
  remove(id: string): void;
}

function createItemActions<Item extends { id: string }>(
  session: DraftSession,
  maxCount: number,
  getItems: (content: DraftContent) => Item[],
  toFields: (items: Item[]) => Partial<DraftContent>,
): ItemActions<Item> {
  const editItems = (update: (items: Item[]) => Item[]) =>
    session.edit((content) => ({ ...content, ...toFields(update(getItems(content))) }));

  return {
    maxCount,
    insert(item, index) {
      const hasCapacity = getItems(session.getDraft().content).length < maxCount;
      if (hasCapacity) editItems((items) => insertItem(items, item, index));
      return hasCapacity;
    },
    update: (id, getFields) =>
      editItems((items) => replaceItem(items, id, (item) => ({ ...item, ...getFields(item) }))),
    move: (id, index) =>
      editItems((items) => {
        const item = items.find((candidate) => candidate.id === id);
        return item ? insertItem(items, item, index) : items;
      }),
    remove: (id) => editItems((items) => removeItem(items, id)),
  };
}

export function createStepActions(session: DraftSession): ItemActions<DraftStep> {
  return createItemActions(
    session,
    LIMITS.module.stepCount,
    ({ steps }) => steps,
    (steps) => ({ steps }),
  );
}

export function createQuestionActions(session: DraftSession): ItemActions<DraftQuestion> {
  return createItemActions(
    session,
    LIMITS.module.questionCount,
    ({ questions }) => questions,
    (questions) => ({ questions }),
  );
}
