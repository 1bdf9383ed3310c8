import { useId, type ReactNode } from 'react';
import { MdClose } from 'react-icons/md';
import ReactModal from 'react-modal';
import '../styles/modal.css';
import { AsyncBoundary } from './AsyncBoundary';
import { IconButton } from './Button';

export interface ModalProps {
  title: string;
  description?: string;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function Modal({ title, description, isWide, onClose, children }: ModalProps) {
  const titleId = useId();
  return (
    <ReactModal
      isOpen
      overlayClassName="modal-overlay"
      className={isWide ? 'modal modal-wide' : 'modal'}
      aria={{ labelledby: titleId }}
      shouldCloseOnOverlayClick={false}
      onRequestClose={onClose}
    >
      <div className="modal-header">
        <div>
          <h2 id={titleId}>{title}</h2>
          {description && <p className="muted">{description}</p>}
        </div>
        <IconButton icon={MdClose} label="Close" onClick={onClose} />
      </div>
      <AsyncBoundary>{children}</AsyncBoundary>
    </ReactModal>
  );
}
