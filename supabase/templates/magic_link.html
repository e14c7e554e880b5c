<p>Your code for the town’s app is:</p>
<p style="font-size: 24px; font-weight: bold">{{ .Token }}</p>
<p>If you did not ask for it, you can ignore this message.</p>
