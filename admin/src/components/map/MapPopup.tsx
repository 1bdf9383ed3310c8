import type { Position } from '@fillway/core';
import L from 'leaflet';
import { useMemo, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { MdClose } from 'react-icons/md';
import { IconButton } from '../Button';
import { useLayer } from './mapContext';

const POPUP_OPTIONS = { minWidth: 260, closeButton: false, closeOnClick: false, closeOnEscapeKey: false };

interface MapPopupProps {
  position: Position;
  onClose: () => void;
  children: ReactNode;
}

/** React renders the content, because Leaflet would parse a string as HTML. */
export function MapPopup({ position: { lat, lng }, onClose, children }: MapPopupProps) {
  const [content] = useState(() => document.createElement('div'));
  useLayer(useMemo(() => L.popup([lat, lng], { ...POPUP_OPTIONS, content }), [lat, lng, content]));

  return createPortal(
    <div className="map-popup" role="group" aria-label="Selected on the map">
      {children}
      <IconButton icon={MdClose} label="Close popup" onClick={onClose} />
    </div>,
    content,
  );
}
