import { useServices } from '../../context/ServicesContext';
import type { StackTarget } from '../../services/stack/stackItem';
import { useToast } from '../useToast';

type StackActions = {
  addToStack: (target: StackTarget) => void;
  toggleInStack: (target: StackTarget) => void;
  removeFromStack: (id: string) => void;
  moveInStack: (id: string, index: number) => void;
  clearStack: () => void;
};

export function useStackActions(): StackActions {
  const { stack, stackThumbnails, device } = useServices();
  const showToast = useToast();

  const reportFailure = (): void =>
    showToast('Your stack couldn’t be saved. Free up some space and try again.');

  async function addTarget(target: StackTarget): Promise<void> {
    const wasAdded = await stack.addItem(target);
    showToast(wasAdded ? 'Added to stack' : 'Already in stack');
    await stackThumbnails.saveThumbnail(target.id);
  }

  async function removeItem(id: string): Promise<void> {
    const item = stack.store.getState().itemsById.get(id);
    if (!item) return;
    await stack.removeItem(id);
    const restoreItem = () => void stack.restoreItem(item).catch(reportFailure);
    showToast('Removed from stack', { label: 'Undo', onPress: restoreItem });
  }

  async function removeAllItems(): Promise<void> {
    await stack.removeAllItems();
    showToast('Stack cleared');
    await stackThumbnails.repairThumbnails();
  }

  return {
    addToStack: (target) => void addTarget(target).catch(reportFailure),
    toggleInStack(target) {
      device.haptics.playTick();
      const isInStack = stack.store.getState().itemsById.has(target.id);
      (isInStack ? removeItem(target.id) : addTarget(target)).catch(reportFailure);
    },
    removeFromStack: (id) => void removeItem(id).catch(reportFailure),
    moveInStack: (id, index) => void stack.moveItem(id, index).catch(reportFailure),
    clearStack: () => void removeAllItems().catch(reportFailure),
  };
}
