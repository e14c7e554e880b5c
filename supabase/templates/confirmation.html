<p>Welcome. To create your account in the town’s app, enter this code:</p>
<p style="font-size: 24px; font-weight: bold">{{ .Token }}</p>
<p>If you did not ask for it, you can ignore this message.</p>
