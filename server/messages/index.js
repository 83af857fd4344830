import { messageRoutes } from './messageRoutes.js';
import { savedReplyRoutes } from './savedReplyRoutes.js';
import { sendMessage } from './sendMessage.js';

export const messageFeature = {
  routes: [...messageRoutes, ...savedReplyRoutes],
  jobs: { send_message: sendMessage },
};
