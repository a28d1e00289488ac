package app.starwend.widget;

import android.Manifest;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;

import com.reactnativeandroidwidget.RNWidgetImageProvider;

import java.io.FileNotFoundException;

/** Serves a widget's image, which reveals the user's location, only to apps that display widgets. */
public class WidgetImageProvider extends RNWidgetImageProvider {
    @Override
    public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
        if (!isCallerSystemWidgetHost() && !isCallerDefaultLauncher()) {
            throw new FileNotFoundException("Package " + getCallingPackage() + " is not a widget host");
        }
        return super.openFile(uri, mode);
    }

    private boolean isCallerSystemWidgetHost() {
        int status = getContext().checkCallingPermission(Manifest.permission.BIND_APPWIDGET);
        return status == PackageManager.PERMISSION_GRANTED;
    }

    private boolean isCallerDefaultLauncher() {
        Intent homeIntent = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
        PackageManager packageManager = getContext().getPackageManager();
        ResolveInfo launcher = packageManager.resolveActivity(homeIntent, PackageManager.MATCH_DEFAULT_ONLY);
        return launcher != null && launcher.activityInfo.packageName.equals(getCallingPackage());
    }
}
