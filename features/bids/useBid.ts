import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/feedback';
import { adding, changeBid, moving, removing, type BidChange } from './planStore';

/** What the screens can do to a package's bid. Each change is saved at once. */
export function useBid(packageId: string) {
  const { database } = useServices();
  const change = (how: BidChange) => changeBid(database, packageId, how);
  return {
    change,
    /** `rank` is the line's place in the bid, if it has one. */
    async toggleStar({ id, lineNo }: { id: string; lineNo: string }, rank: number | undefined) {
      await change(rank ? removing(id) : adding([id]));
      if (rank) showToast(`Line ${lineNo} is out of your bid`, () => change(moving(id, rank)));
    },
  };
}
