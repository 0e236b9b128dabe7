import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from 'services/permissions/Permissions';

type PromptResponse = 'granted' | 'denied';

/** Every permission starts as `undetermined`, and its prompt is answered with `granted`. */
interface FakePermissions extends Permissions {
  setStatus(name: PermissionName, status: PermissionStatus): void;
  setPromptResponse(name: PermissionName, response: PromptResponse): void;
  getSettingsOpenCount(): number;
}

export function createFakePermissions(): FakePermissions {
  const statuses = new Map<PermissionName, PermissionStatus>();
  const promptResponses = new Map<PermissionName, PromptResponse>();
  let settingsOpenCount = 0;

  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    return statuses.get(name) ?? 'undetermined';
  }

  return {
    getStatus,
    async request(name) {
      const status = await getStatus(name);
      const result =
        status === 'undetermined'
          ? (promptResponses.get(name) ?? 'granted')
          : status;
      statuses.set(name, result);
      return result;
    },
    async openSettings() {
      settingsOpenCount += 1;
    },

    setStatus(name, status) {
      statuses.set(name, status);
    },
    setPromptResponse(name, response) {
      promptResponses.set(name, response);
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
