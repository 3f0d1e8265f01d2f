import { LinkCard } from '@/Components/Common';
import { useTasks } from '@/Components/Today/useTasks';
import { useStored } from '@/hooks/useStored';

/** One of the Today card's tasks, for the days when the card does not list it. */
export function TaskLink(task) {
  const { icon, title, reason, open } = useTasks()(task);
  return <LinkCard tone="plain" icon={icon} title={title} detail={reason} onPress={open} />;
}

export function ReviewLink() {
  const count = useStored('reviews', ({ extras }) => extras.reviews())?.dueTemplateIds.length;
  return count > 0 ? <TaskLink kind="review" count={count} /> : null;
}
