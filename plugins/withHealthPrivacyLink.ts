import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const KOTLIN_IMPORTS = `import android.content.Intent
import android.net.Uri`;

const KOTLIN_ON_CREATE_CALL = '    redirectHealthPrivacyIntent(intent)';

/** The first action is sent up to Android 13, the second from Android 14. */
function buildKotlinMethods(privacyUrl: string): string {
  return `  override fun onNewIntent(intent: Intent) {
    redirectHealthPrivacyIntent(intent)
    super.onNewIntent(intent)
  }

  private fun redirectHealthPrivacyIntent(intent: Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.setAction(Intent.ACTION_VIEW).setData(Uri.parse("${privacyUrl}"))
    }
  }`;
}

/** Health Connect's privacy link starts the main activity with no URL. This makes it a link to /privacy. */
const withHealthPrivacyLink: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    if (typeof mod.scheme !== 'string')
      throw new Error(`scheme must be one string, received ${JSON.stringify(mod.scheme)}`);

    const insertions = [
      {
        tag: 'squall-privacy-imports',
        newSrc: KOTLIN_IMPORTS,
        anchor: /^import android\.os\.Bundle/,
        offset: 1,
      },
      {
        tag: 'squall-privacy-methods',
        newSrc: buildKotlinMethods(`${mod.scheme}://privacy`),
        anchor: /^class MainActivity/,
        offset: 1,
      },
      {
        tag: 'squall-privacy-on-create',
        newSrc: KOTLIN_ON_CREATE_CALL,
        anchor: /override fun onCreate\(/,
        offset: 1,
      },
    ];
    for (const insertion of insertions) {
      const src = mod.modResults.contents;
      mod.modResults.contents = CodeGenerator.mergeContents({ ...insertion, src, comment: '//' }).contents;
    }
    return mod;
  });

export default withHealthPrivacyLink;
