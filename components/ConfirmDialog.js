import { ConfirmPrompt } from "./ConfirmPrompt";
import { ModalPanel } from "./ModalPanel";

/** Asks before a destructive action; visible while mounted. */
export const ConfirmDialog = ({ title, ...promptProps }) => (
	<ModalPanel title={title} onClose={promptProps.onCancel}>
		<ConfirmPrompt {...promptProps} />
	</ModalPanel>
);
