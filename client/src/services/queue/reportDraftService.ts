import { LIMITS, type ReportInput } from '@fillway/core';
import { selectContainer, type ContainerState } from '../../stores/containerStore';
import { reportDraftStateSchema, type ReportDraft } from '../../stores/reportDraftStore';
import { loadPersistedStore } from '../storage/persistedStore';
import type { ReportDraftService, Store } from '../types';
import type { UserContext } from '../userContext';
import type { Queue } from './queueService';

export async function loadReportDraftService(
  context: UserContext,
  containerStore: Store<ContainerState>,
  queue: Queue,
): Promise<ReportDraftService> {
  const { photoFiles, photoTools, haptics, createUuid } = context.dependencies;
  const store = await loadPersistedStore(context, 'reportDrafts', reportDraftStateSchema, {
    draftsByContainerId: {},
  });

  function getDraft(containerId: string): ReportDraft {
    const storedDraft = store.getState().draftsByContainerId[containerId];
    return (
      storedDraft ?? {
        id: createUuid(),
        type: 'damaged',
        description: '',
        newPosition: null,
        photoFileNames: [],
      }
    );
  }

  function updateDraft(containerId: string, changes: Partial<ReportDraft>): void {
    const draft = { ...getDraft(containerId), ...changes };
    store.setState({
      draftsByContainerId: { ...store.getState().draftsByContainerId, [containerId]: draft },
    });
  }

  function removeDraft(containerId: string): void {
    const { [containerId]: removedDraft, ...draftsByContainerId } = store.getState().draftsByContainerId;
    store.setState({ draftsByContainerId });
  }

  function countFreePhotoSlots(containerId: string): number {
    return LIMITS.photoCount - getDraft(containerId).photoFileNames.length;
  }

  async function addPhoto(containerId: string, sourceUri: string): Promise<void> {
    const fileName = `${createUuid()}.jpg`;
    await photoFiles.importFile(await photoTools.resizePhoto(sourceUri, LIMITS.photoSidePx), fileName);
    if (countFreePhotoSlots(containerId) === 0) {
      photoFiles.deleteFile(fileName);
      throw new RangeError(
        `The draft for containerId ${containerId} already has ${LIMITS.photoCount} photos`,
      );
    }
    updateDraft(containerId, { photoFileNames: [...getDraft(containerId).photoFileNames, fileName] });
  }

  // The app can end between queueing a report and removing its draft; the photos then belong to the queue.
  for (const [containerId, draft] of Object.entries(store.getState().draftsByContainerId)) {
    if (queue.findItem(draft.id) !== undefined) removeDraft(containerId);
  }

  return {
    store,
    updateDraft,
    addPhoto,
    requestCameraPermission: () => photoTools.requestCameraPermission(),
    getPhotoUri: (fileName) => photoFiles.getUri(fileName),

    async addGalleryPhotos(containerId) {
      const uris = await photoTools.pickFromGallery(countFreePhotoSlots(containerId));
      for (const uri of uris) await addPhoto(containerId, uri);
    },

    removePhoto(containerId, fileName) {
      const photoFileNames = getDraft(containerId).photoFileNames.filter((name) => name !== fileName);
      updateDraft(containerId, { photoFileNames });
      photoFiles.deleteFile(fileName);
    },

    discardDraft(containerId) {
      for (const fileName of getDraft(containerId).photoFileNames) photoFiles.deleteFile(fileName);
      removeDraft(containerId);
    },

    async submitDraft(containerId, { isDistanceConfirmed }) {
      const { id, type, description, newPosition, photoFileNames } = getDraft(containerId);
      const reportedPosition = type === 'relocated' ? newPosition : null;
      const input: ReportInput = {
        id,
        containerId,
        type,
        description,
        createdAt: context.clock.getNow().toISOString(),
        newLat: reportedPosition?.lat ?? null,
        newLng: reportedPosition?.lng ?? null,
        isDistanceConfirmed,
      };
      const containerLabel = selectContainer(containerStore.getState(), containerId)?.label ?? '';
      await queue.enqueueItem({ kind: 'report', input, photoFileNames }, containerLabel);
      removeDraft(containerId);
      haptics.playFeedback('success');
    },
  };
}
