/** An error whose cause the user can act on. `message` is for logs and `userMessage` is for the screen. */
export default class UserFacingError extends Error {
    constructor(message, userMessage, options) {
        super(message, options);
        this.name = 'UserFacingError';
        this.userMessage = userMessage;
    }
}
