export { StartLinkRedirect as default } from "../features/voice/start-link-redirect";
