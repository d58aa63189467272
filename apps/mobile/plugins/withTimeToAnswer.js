const { addToLaunch } = require('./addToLaunch');

// Notifee makes itself the notification delegate again and again, and passes none of its own notifications
// on, so its method is wrapped. Should that method ever be renamed, this does nothing.
const STAY_AWAKE = `    let onAnswer = NSSelectorFromString("userNotificationCenter:didReceiveNotificationResponse:withCompletionHandler:")
    if let method = class_getInstanceMethod(NSClassFromString("NotifeeCoreUNUserNotificationCenter"), onAnswer) {
      typealias Receive = @convention(c) (AnyObject, Selector, AnyObject, AnyObject, AnyObject) -> Void
      let receive = unsafeBitCast(method_getImplementation(method), to: Receive.self)
      let receiveAwake: @convention(block) (AnyObject, AnyObject, AnyObject, AnyObject) -> Void = { notifee, center, response, done in
        let task = application.beginBackgroundTask(withName: "Answer a reminder", expirationHandler: nil)
        DispatchQueue.main.asyncAfter(deadline: .now() + 15) { application.endBackgroundTask(task) }
        receive(notifee, onAnswer, center, response, done)
      }
      method_setImplementation(method, imp_implementationWithBlock(receiveAwake))
    }`;

/**
 * Notifee tells iOS at once that a notification button has been handled, and iOS may then suspend the app
 * before the JavaScript has saved the answer. This asks for time at each press, from any state of the app.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => addToLaunch(config, 'steadwell-time-to-answer', STAY_AWAKE);
