import { findBindingErrors } from './findBindingErrors';

const SPEC_FILES = [
  {
    path: 'NativeLinksSpec.java',
    text: `  protected final void emitOnOpened() {
  public abstract void openLink(@Nullable String uri, double profileId, Promise promise);`,
  },
  { path: 'ClockViewManagerInterface.java', text: '  void setHour(T view, int value);' },
];

const KOTLIN_TEXTS = {
  'LinksModule.kt': `class LinksModule(context: Context) : NativeLinksSpec(context) {
    override fun openLink(
      uri: String?,
      profileId: Double,
      promise: Promise,
    ) = emitOnOpened()`,
  'ClockManager.kt': `class ClockManager : ClockViewManagerInterface<ClockView> {
    override fun getName(): String = "ClockView"
    override fun setHour(view: ClockView, value: Int) = Unit`,
  'NinekeyPackage.kt': 'NativeLinksSpec.NAME to ::LinksModule, listOf(ClockManager())',
  'MainApplication.kt': 'packages + NinekeyPackage()',
};

function findErrorsAfterEdit(searchText: string, replacement: string): string[] {
  const kotlinFiles = Object.entries(KOTLIN_TEXTS).map(([path, text]) => ({ path, text: text.replace(searchText, replacement) }));
  return findBindingErrors(SPEC_FILES, kotlinFiles);
}

test('accepts Kotlin that matches the specs', () => {
  expect(findErrorsAfterEdit('', '')).toEqual([]);
});

test.each([
  ['a wrong parameter type', 'profileId: Double', 'profileId: Int', 'lacks override fun openLink'],
  ['wrong nullability', 'String?', 'String', 'lacks override fun openLink'],
  ['a missing prop setter', 'setHour', 'setMinute', 'lacks override fun setHour'],
  ['an event that is never emitted', 'emitOnOpened()', 'Unit', 'never calls emitOnOpened'],
  ['a spec with no class', 'NativeLinksSpec(', 'Module(', 'No Kotlin class implements'],
  ['an unregistered module', '::LinksModule', '::OtherModule', 'lacks NativeLinksSpec.NAME'],
  ['an unregistered view manager', 'ClockManager())', ')', 'lacks ClockManager()'],
  ['a wrong component name', '"ClockView"', '"Clock"', 'does not return "ClockView"'],
  ['an unregistered package', '+ NinekeyPackage()', '', 'lacks NinekeyPackage()'],
])('reports %s', (_description, searchText, replacement, expectedError) => {
  expect(findErrorsAfterEdit(searchText, replacement)).toEqual([expect.stringContaining(expectedError)]);
});
