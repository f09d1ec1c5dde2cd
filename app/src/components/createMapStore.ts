import { create } from 'zustand';

/** A store of values by id, in insertion order. Setting an existing id keeps its position. */
export function createMapStore<Value>() {
  const useStore = create(() => ({ valuesById: new Map<string, Value>() }));

  return {
    useStore,
    setValue(id: string, value: Value): void {
      useStore.setState(({ valuesById }) => ({ valuesById: new Map(valuesById).set(id, value) }));
    },
    deleteValue(id: string): void {
      const valuesById = new Map(useStore.getState().valuesById);
      valuesById.delete(id);
      useStore.setState({ valuesById });
    },
  };
}
