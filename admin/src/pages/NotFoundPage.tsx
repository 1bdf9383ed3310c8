import { MdSearchOff } from 'react-icons/md';
import { LinkButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';

export function NotFoundPage() {
  return (
    <EmptyState
      icon={MdSearchOff}
      title="There is no page at this address"
      message="The link may be old or mistyped."
    >
      <LinkButton to="/">Go to Overview</LinkButton>
    </EmptyState>
  );
}
